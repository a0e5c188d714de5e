export { TypeInsteadButton } from './barcode/TypeInsteadButton';
export { FoodScreen } from './day/FoodScreen';
export { readFoodEntries } from './foodQueries';
export { MEAL_LABELS, type MealSlot } from './meals';
export { foodRoutes } from './routes';
export { FoodSkeletons } from './search/FoodSkeletons';
export { ProposedFoodEditor } from './sentence/ProposedFoodEditor';
export { CaloriesCard } from './summary/CaloriesCard';
