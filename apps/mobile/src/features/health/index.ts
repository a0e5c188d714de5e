export { ConnectHealthButton } from './ConnectHealthButton';
export { DataTypeCard } from './DataTypeCard';
export { HealthConnectionRow } from './HealthConnectionRow';
export { READ_DATA_TYPES } from './healthDataTypes';
export { healthRoutes } from './routes';
export { startHealthSync } from './startHealthSync';
export { useHealthAction } from './useHealthAction';
export {
  useCanReceiveSleep,
  useConnectedStoreName,
  useHealthStatus,
  useHealthSync,
} from './useHealthSync';
