import type { FoodCategory } from '../foodTraits';

export const PROTEINS: FoodCategory[] = ['meat', 'seafood', 'plantProtein'];

export const LIQUIDS: FoodCategory[] = ['alcohol', 'coldDrink', 'hotDrink', 'milk', 'soup'];

/** Foods whose name may start with a list of their fillings: "ham and cheese omelette". */
export const FILLED_FOODS: FoodCategory[] = ['omelette', 'pizza', 'sandwich', 'soup'];

/** Foods that other foods are put in or on. */
export const HOST_FOODS: FoodCategory[] = [...FILLED_FOODS, 'bread', 'dish', 'salad'];

export const FILLINGS: FoodCategory[] = [
  ...PROTEINS,
  'cheese',
  'condiment',
  'egg',
  'fruit',
  'legume',
  'nut',
  'vegetable',
];

export const FLAVORS: FoodCategory[] = [
  'cheese',
  'condiment',
  'fruit',
  'nut',
  'sweet',
  'vegetable',
];

/** Foods whose nutrients include no cooking fat. */
export const PLAIN_FOODS: FoodCategory[] = [
  ...PROTEINS,
  'bread',
  'cheese',
  'fruit',
  'legume',
  'starch',
  'vegetable',
];
