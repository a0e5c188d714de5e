export { startPlayerDriver } from './driver/startPlayerDriver';
export { usePlannedIdInProgress } from './hooks/usePlayerState';
export { playerRoutes } from './routes';
export { ResumeBar } from './start/ResumeBar';
export { useStartWorkout } from './start/useStartWorkout';
