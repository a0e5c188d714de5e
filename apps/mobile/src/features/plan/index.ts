export { planRoutes } from './routes';
export { TodayTrainingCard } from './today/TodayTrainingCard';
export { PlanScreen } from './week/PlanScreen';
