// SCAFFOLD: replace with the exports of the feature.
export const calorieRoutes = { Calories: (): null => null };
export { readDailyTarget } from './targetQueries';
export { useDailyTarget } from './useDailyTarget';
