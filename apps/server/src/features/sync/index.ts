export { createSyncRoutes } from './syncRoutes';
