export { HealthConnectionRow } from './HealthConnectionRow';
export { healthRoutes } from './routes';
export { startHealthSync } from './startHealthSync';
export { useConnectedStoreName } from './useConnectedStoreName';
