export type FoodCategory =
  | 'alcohol'
  | 'bread'
  | 'cereal'
  | 'cheese'
  | 'coldDrink'
  | 'condiment'
  | 'dish'
  | 'egg'
  | 'fruit'
  | 'hotDrink'
  | 'legume'
  | 'meat'
  | 'milk'
  | 'nut'
  | 'omelette'
  | 'pizza'
  | 'plantProtein'
  | 'salad'
  | 'sandwich'
  | 'seafood'
  | 'snack'
  | 'soup'
  | 'starch'
  | 'sweet'
  | 'vegetable'
  | 'yogurt';

export interface Ingredient {
  /** The name of another common food. */
  name: string;
  /** The ingredient's fraction of the dish's weight. */
  share: number;
}

/** What the parser knows about a common food beyond its nutrients and portions. */
export interface FoodTraits {
  category: FoodCategory;
  /** Empty unless the food is defined by a recipe. */
  ingredients: Ingredient[];
  /** The food that remains when the text lists the fillings, such as the bread of a sandwich. */
  baseName?: string;
  /** A food named directly before this one is its flavour ("lemon cake"), not a second item. */
  hasFlavors?: boolean;
}
