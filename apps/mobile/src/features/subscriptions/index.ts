export { subscriptionRoutes } from './routes';
export { startPurchaseDelivery } from './startPurchaseDelivery';
export { TIER_NAMES } from './subscriptionText';
export { TierCard } from './TierCard';
export { useEntitlements } from './useEntitlements';
