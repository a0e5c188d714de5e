import type { StaticScreenProps } from '@react-navigation/native';

import type { MealSlot } from './meals';

// SCAFFOLD: replace with the exports of the feature.
const AddFood: (props: StaticScreenProps<Partial<MealSlot> | undefined>) => null = () => null;
const FoodEntry: (props: StaticScreenProps<{ entryId: string }>) => null = () => null;
export const foodRoutes = { AddFood, FoodEntry };
export const FoodScreen = (): null => null;
export { readFoodEntries } from './foodQueries';
export { MEAL_LABELS } from './meals';
export { CaloriesCard } from './summary/CaloriesCard';
