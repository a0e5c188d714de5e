export { ProgressScreen } from './overview/ProgressScreen';
export { progressRoutes } from './routes';
export { listWorkoutStats } from './workoutDetail/workoutStats';
