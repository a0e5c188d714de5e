export { usePlannedIdInProgress } from './hooks/usePlayerState';
export { playerRoutes } from './routes';
export { useStartWorkout } from './start/useStartWorkout';
