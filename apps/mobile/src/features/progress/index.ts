export { ProgressScreen } from './overview/ProgressScreen';
export { progressRoutes } from './routes';
export { useNewRecords } from './useRecords';
export { listWorkoutStats } from './workoutDetail/workoutStats';
