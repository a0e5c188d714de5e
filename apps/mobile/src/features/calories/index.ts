export { calorieRoutes } from './routes';
export { readDailyTarget } from './targetQueries';
export { useDailyTarget } from './useDailyTarget';
