// SCAFFOLD: replace with the exports of the feature.
export const foodRoutes = { AddFood: (): null => null };
export const FoodScreen = (): null => null;
export const CaloriesCard = (): null => null;
