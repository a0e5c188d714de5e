export { createEntitlementRoutes } from './entitlementRoutes';
