export { ExerciseAnimation } from './ExerciseAnimation';
export { ExerciseThumbnail, THUMBNAIL_SIZE } from './ExerciseThumbnail';
export { exerciseAnimationRoutes } from './routes';
