export { ExercisePicker } from './ExercisePicker';
export { ExerciseRow } from './list/ExerciseRow';
export { exerciseRoutes } from './routes';
export { useExercises } from './useExercises';
