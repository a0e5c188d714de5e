import { nameSchema } from '@workout-meal-log/domain/fields';
import type { SavedFood } from '@workout-meal-log/domain/nutrition';
import { type CatalogFood, searchFoods } from '@workout-meal-log/food-catalog';
import { and } from 'drizzle-orm';
import { z } from 'zod';

import { savedFoods } from '../../../database/tables/food';
import { type LogOwner, matchReadableRows } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { matchSubstring } from '../queries/conditions';
import { createNutrientsView } from '../views/entryViews';

const DEFAULT_FOOD_COUNT = 8;
const MAX_FOOD_COUNT = 25;
const MAX_PORTION_COUNT = 4;

function searchSavedFoods(owner: LogOwner, query: string, maxCount: number): Promise<SavedFood[]> {
  const wordConditions = query.split(' ').map((word) => matchSubstring(savedFoods.name, word));
  return owner.database
    .select()
    .from(savedFoods)
    .where(and(matchReadableRows(owner, 'savedFood'), ...wordConditions))
    .orderBy(savedFoods.name)
    .limit(maxCount);
}

function createSavedFoodView(food: SavedFood): object {
  return {
    name: food.name,
    portion: food.portionLabel,
    grams: food.portionWeightG,
    nutrientsPerPortion: createNutrientsView(food),
  };
}

function createCatalogFoodView(food: CatalogFood): object {
  const portions = food.portions.slice(0, MAX_PORTION_COUNT);
  return {
    foodId: food.id,
    name: food.name,
    brand: food.brand,
    nutrientsPer100G: createNutrientsView(food.nutrientsPer100G),
    portions: portions.map(({ label, weightG }) => ({ portion: label, grams: weightG })),
    warning: food.hasSuspectLabel ? 'The label’s calories disagree with its macros.' : null,
  };
}

export const searchFoodsTool = defineReadTool({
  name: 'search_foods',
  title: 'Search foods',
  description:
    'Searches the food catalog, and the foods and meals that the user has saved, with nutrients (kcal and grams) and portions. It logs nothing. To log a result, give log_food a catalog food’s foodId with grams, or a saved food’s nutrients.',
  inputSchema: z.strictObject({
    query: nameSchema.describe('One food, in English and without an amount: "greek yogurt"'),
    limit: z.int().min(1).max(MAX_FOOD_COUNT).default(DEFAULT_FOOD_COUNT),
  }),
  async read({ query, limit }, log) {
    const matchingSavedFoods = await searchSavedFoods(log, query, limit);
    return {
      savedFoods: matchingSavedFoods.map(createSavedFoodView),
      catalogFoods: searchFoods(log.foodCatalog, query, limit).map(createCatalogFoodView),
    };
  },
});
