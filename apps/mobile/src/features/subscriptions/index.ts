export { TierCard } from './TierCard';
