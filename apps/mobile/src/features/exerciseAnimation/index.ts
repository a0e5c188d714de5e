export { ExerciseAnimation } from './ExerciseAnimation';
export { ExerciseThumbnail } from './ExerciseThumbnail';
export { exerciseAnimationRoutes } from './routes';
