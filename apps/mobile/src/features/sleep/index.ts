export { LastNightCard } from './LastNightCard';
export { sleepRoutes } from './routes';
