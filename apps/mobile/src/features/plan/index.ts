// SCAFFOLD: replace with the exports of the feature.
export { planRoutes } from './routes';
export const PlanScreen = (): null => null;
export const TodayTrainingCard = (): null => null;
