export { describeTemplate } from './describePlan';
export { planRoutes } from './routes';
export { TemplateDetails } from './steps/TemplateDetails';
export { TodayTrainingCard } from './today/TodayTrainingCard';
export { DateLabel } from './week/DateLabel';
export { PlanScreen } from './week/PlanScreen';
