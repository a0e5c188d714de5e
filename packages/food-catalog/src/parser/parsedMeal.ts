import { MAX_TEXT_LENGTH } from '@workout-meal-log/domain/fields';

import type { CatalogFood, FoodPortion } from '../catalogFood';

export const MAX_MEAL_TEXT_LENGTH = MAX_TEXT_LENGTH;

export interface ParsedMealItem {
  /** A dish that the text changes ("no bun") keeps its id, with its own name and nutrients. */
  food: CatalogFood;
  /** The multiple of `portion`: `weightG` is `quantity * portion.weightG`. */
  quantity: number;
  /** One of `food.portions`, or a measure that the text states, such as "150 g". */
  portion: FoodPortion;
  weightG: number;
  /** The part of the text that the item was read from. */
  sourceText: string;
}

export interface ParsedMeal {
  items: ParsedMealItem[];
  /** The words that were not understood, as they were typed. */
  unmatchedWords: string[];
}
