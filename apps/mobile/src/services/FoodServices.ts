// SCAFFOLD: replace with the services of the feature.
export interface FoodServices {
  foodScaffold?: never;
}
