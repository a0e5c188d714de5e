export { formatTimeAsleep, listSleepStages } from './describeNight';
export { LastNightCard } from './LastNightCard';
export { sleepRoutes } from './routes';
export { useNight } from './useNight';
