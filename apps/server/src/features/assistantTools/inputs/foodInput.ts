import { MAX_ESTIMATED_KCAL } from '@workout-meal-log/domain/coach';
import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  combineFoods,
  KCAL_PER_GRAM,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { type CatalogDatabase, readFood } from '@workout-meal-log/food-catalog';
import { z } from 'zod';

import {
  createEstimatedFood,
  createWeighedFood,
  findCatalogFoods,
  MAX_FOOD_COUNT,
  ToolInputError,
} from '../../logTools';
import { resolveEach } from './resolveEach';

const MAX_WEIGHT_G = 10_000;

function createMacroSchema(kcalPerGram: number): z.ZodNumber {
  const maxWeightG = Math.floor(MAX_ESTIMATED_KCAL / kcalPerGram);
  return z.number().min(0).max(maxWeightG);
}

const nutrientsSchema = z.strictObject({
  kcal: z.number().min(0).max(MAX_ESTIMATED_KCAL),
  proteinG: createMacroSchema(KCAL_PER_GRAM.protein),
  carbsG: createMacroSchema(KCAL_PER_GRAM.carbs),
  fatG: createMacroSchema(KCAL_PER_GRAM.fat),
});

const foodSchema = z.strictObject({
  text: nameSchema.describe('One food with its amount, in English: "2 eggs", "150 g cooked rice"'),
  grams: z
    .number()
    .positive()
    .max(MAX_WEIGHT_G)
    .optional()
    .describe('The weight eaten. Overrides an amount in text'),
  foodId: nameSchema.optional().describe('From search_foods, for that exact food. Needs grams'),
  nutrients: nutrientsSchema
    .optional()
    .describe(
      'Totals for the amount eaten, used instead of the catalog’s. Estimate any that are not stated',
    ),
});

export const foodsSchema = z.array(foodSchema).min(1).max(MAX_FOOD_COUNT);

type FoodInput = z.infer<typeof foodSchema>;

function resolveFoodId(catalog: CatalogDatabase, id: string, grams: number | null): PortionedFood {
  const food = readFood(catalog, id);
  if (!food) throw new ToolInputError('foodId is not in the catalog. Take it from search_foods.');
  if (grams === null) throw new ToolInputError('grams is required with foodId.');
  return createWeighedFood(food, grams);
}

function resolveFood(
  catalog: CatalogDatabase,
  { text, foodId, nutrients, ...food }: FoodInput,
): PortionedFood[] {
  const grams = food.grams ?? null;
  if (nutrients) return [createEstimatedFood(nutrients, text, grams)];
  if (foodId) return [resolveFoodId(catalog, foodId, grams)];

  const catalogFoods = findCatalogFoods(catalog, text, grams);
  if (catalogFoods) return catalogFoods;
  throw new ToolInputError(
    `text ${JSON.stringify(text)} has no full match in the catalog. Add your own estimate as nutrients, or a foodId from search_foods with grams.`,
  );
}

export function requireBoundedEnergy(food: PortionedFood): PortionedFood {
  if (food.kcal <= MAX_ESTIMATED_KCAL) return food;
  throw new ToolInputError(
    `An entry must have at most ${MAX_ESTIMATED_KCAL} kcal, and this one has ${Math.round(food.kcal)}. Check the amounts, and log each meal separately.`,
  );
}

/** Returns one food whose items are `inputs`. */
export function resolveMeal(
  catalog: CatalogDatabase,
  description: string,
  inputs: FoodInput[],
): PortionedFood {
  const foods = resolveEach('foods', inputs, (input) => resolveFood(catalog, input));
  return requireBoundedEnergy(combineFoods(foods.flat(), { description, source: 'text' }));
}
