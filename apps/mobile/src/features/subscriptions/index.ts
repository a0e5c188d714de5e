export { subscriptionRoutes } from './routes';
export { startPurchaseDelivery } from './startPurchaseDelivery';
export { TierCard } from './TierCard';
export { useEntitlements } from './useEntitlements';
