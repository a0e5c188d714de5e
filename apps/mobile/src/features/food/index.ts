export { FoodScreen } from './day/FoodScreen';
export { readFoodEntries } from './foodQueries';
export { MEAL_LABELS } from './meals';
export { foodRoutes } from './routes';
export { CaloriesCard } from './summary/CaloriesCard';
