export { GarminConnectionRow } from './GarminConnectionRow';
export { isGarminLinked } from './garminStatusCache';
export { garminRoutes } from './routes';
