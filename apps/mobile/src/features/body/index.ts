export { readLatestTrend } from './bodyQueries';
export { bodyRoutes } from './routes';
export { WeightTrendCard } from './WeightTrendCard';
