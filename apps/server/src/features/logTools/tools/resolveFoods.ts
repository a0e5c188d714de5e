import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  createPortionedFood,
  measureFood,
  type Nutrients,
  nutrientsSchema,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import {
  type CatalogDatabase,
  type CatalogFood,
  computeFoodNutrients,
  type ParsedMealItem,
  parseMealText,
} from '@workout-meal-log/food-catalog';
import { sumBy, upperFirst } from 'es-toolkit';
import { z } from 'zod';

import { ToolInputError } from '../logTool';

export const foodInputSchema = z.object({
  text: nameSchema.describe('One food with any amount, such as "2 eggs"'),
  grams: z.number().positive().nullable().default(null).describe('Only for a photo'),
  estimate: nutrientsSchema.nullable().default(null).describe('Only for a rare food'),
});

type FoodInput = z.infer<typeof foodInputSchema>;

export function createWeighedFood(food: CatalogFood, weightG: number): PortionedFood {
  return createPortionedFood({
    ...computeFoodNutrients(food, weightG),
    description: food.name,
    source: 'text',
    portionWeightG: weightG,
  });
}

/** Keeps a portion such as "2 slices". A portion in grams needs no label. */
function createCountedFood(item: ParsedMealItem): PortionedFood {
  const weighedFood = createWeighedFood(item.food, item.weightG);
  const portion = {
    portionFactor: item.quantity,
    portionLabel: item.portion.label,
    portionWeightG: item.portion.weightG,
  };
  return measureFood(portion).unit === UNITS.gram.symbol
    ? weighedFood
    : { ...weighedFood, ...portion };
}

/** Returns `null` unless the catalog matches every word. `grams` replaces the amounts in `text`. */
export function findCatalogFoods(
  catalog: CatalogDatabase,
  text: string,
  grams: number | null,
): PortionedFood[] | null {
  const { items, unmatchedWords } = parseMealText(catalog, text);
  if (items.length === 0 || unmatchedWords.length > 0) return null;
  if (grams === null) return items.map(createCountedFood);

  const weightFactor = grams / sumBy(items, ({ weightG }) => weightG);
  return items.map(({ food, weightG }) => createWeighedFood(food, weightG * weightFactor));
}

export function createEstimatedFood(
  nutrients: Nutrients,
  text: string,
  grams: number | null,
): PortionedFood {
  return createPortionedFood({
    ...nutrients,
    description: upperFirst(text),
    source: 'text',
    portionWeightG: grams,
  });
}

/** Prefers the catalog's nutrients to the model's estimate. */
function resolveFood(
  catalog: CatalogDatabase,
  { text, grams, estimate }: FoodInput,
): PortionedFood[] | null {
  const catalogFoods = findCatalogFoods(catalog, text, grams);
  return catalogFoods ?? (estimate && [createEstimatedFood(estimate, text, grams)]);
}

/** @throws ToolInputError naming every food that needs an estimate, so that one repair suffices. */
export function resolveFoods(catalog: CatalogDatabase, inputs: FoodInput[]): PortionedFood[] {
  const results = inputs.map((input) => resolveFood(catalog, input));
  const unknownFoods = inputs.filter((_input, index) => results[index] === null);
  if (unknownFoods.length > 0) {
    const names = JSON.stringify(unknownFoods.map(({ text }) => text));
    throw new ToolInputError(`estimate is required for foods that the catalog lacks: ${names}`);
  }
  return results.flatMap((foods) => foods ?? []);
}
