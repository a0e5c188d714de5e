// Nothing here imports React Native, so commit handlers and benchmarks can use this module.
export { createHealthSync, type HealthSync } from './createHealthSync';
export {
  getHealthStatus,
  type HealthStatus,
  type HealthSyncState,
  isStoreAvailable,
} from './healthSyncState';
export { queueSkippedRecords } from './read/queueSkippedRecords';
export { queueHealthWrites } from './write/writeQueue';
