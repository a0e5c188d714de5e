// SCAFFOLD: replace with the exports of the feature.
export const planRoutes = {};
export const PlanScreen = (): null => null;
export const TodayTrainingCard = (): null => null;
