export { GarminConnectionRow } from './GarminConnectionRow';
export { garminRoutes } from './routes';
