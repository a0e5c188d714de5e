export { runWithAllowance } from './allowances';
export { getTrialUsageKey } from './allowanceUsage';
export { createEntitlementRoutes } from './entitlementRoutes';
export { readEntitlements } from './readEntitlements';
export { requireTier } from './requireTier';
export { createStoreNotificationRoutes } from './storeNotificationRoutes';
