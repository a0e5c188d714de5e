export { subscriptionRoutes } from './routes';
export { TierCard } from './TierCard';
export { useEntitlements } from './useEntitlements';
