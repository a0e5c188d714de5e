export { CoachScreen } from './CoachScreen';
export { coachRoutes } from './routes';
