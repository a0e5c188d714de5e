import type { FoodTraits } from '../foodTraits';

interface CommonFoodFields extends Pick<FoodTraits, 'baseName' | 'hasFlavors'> {
  /** The food's id derives from its name, so prefer a new alias to a new name. */
  name: string;
  /** Plurals, accents and hyphens need no alias. */
  aliases?: string[];
  /** Weights by label. A label is an amount and a unit, and the first is the default. */
  portionsG: Record<string, number>;
  /** Staples come first among the foods that match a query equally well. */
  isStaple?: boolean;
}

interface ReferenceFood extends CommonFoodFields {
  /** The food's number in SR28, or that of the closest food where SR28 lacks it. */
  usdaId: string;
}

interface RecipeFood extends CommonFoodFields {
  /** As-eaten weights by the name of a common food. Only their proportions matter. */
  ingredientsG: Record<string, number>;
}

export type CommonFood = ReferenceFood | RecipeFood;
