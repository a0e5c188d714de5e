import { type Nutrients, scaleNutrients } from '@workout-meal-log/domain/nutrition';

/** The weight that the catalog's nutrient values refer to. */
export const REFERENCE_WEIGHT_G = 100;

/** In the order of search results. */
export const FOOD_KINDS = ['common', 'generic', 'branded'] as const;

export interface FoodPortion {
  /** Includes the amount, as in "1 medium" or "2 tbsp". */
  label: string;
  weightG: number;
}

export interface CatalogFood {
  /** Stable across builds of the catalog. */
  id: string;
  kind: (typeof FOOD_KINDS)[number];
  name: string;
  brand: string | null;
  /** A GTIN-14. */
  barcode: string | null;
  nutrientsPer100G: Nutrients;
  /** The first portion is the default. */
  portions: [FoodPortion, ...FoodPortion[]];
  /** The label's energy disagrees with its macros, so the user should check the values. */
  hasSuspectLabel: boolean;
}

export function computeFoodNutrients(
  food: Pick<CatalogFood, 'nutrientsPer100G'>,
  weightG: number,
): Nutrients {
  return scaleNutrients(food.nutrientsPer100G, weightG / REFERENCE_WEIGHT_G);
}
