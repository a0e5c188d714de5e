export { type CountUse, requireAllowance } from './allowances';
export { getTrialUsageKey } from './allowanceUsage';
export { createEntitlementRoutes } from './entitlementRoutes';
export { requireTier } from './requireTier';
export { createStoreNotificationRoutes } from './storeNotificationRoutes';
