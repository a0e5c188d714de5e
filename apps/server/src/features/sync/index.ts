export { pullChanges } from './pullChanges';
export { createSyncRoutes } from './syncRoutes';
