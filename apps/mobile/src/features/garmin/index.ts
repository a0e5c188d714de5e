export { GarminConnectionRow } from './GarminConnectionRow';
export { isGarminLinked } from './garminStatusCache';
export { startGarminStatusRefresh } from './garminStatusQuery';
export { garminRoutes } from './routes';
