import { type Nutrients, scaleNutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { kebabCase, sortBy, sum } from 'es-toolkit';

import type { FoodCategory, Ingredient } from '../foodTraits';
import { foldText } from '../terms';
import type { CommonFood } from './commonFood';
import { COMMON_FOOD_GROUPS } from './commonFoods';
import type { SourceFood } from './sourceFood';

type ReferenceFoodById = Map<string, SourceFood>;

const CATEGORIZED_FOODS = COMMON_FOOD_GROUPS.flatMap(({ category, foods }) =>
  foods.map((food) => ({ ...food, category })),
);
const FOOD_BY_NAME = new Map(CATEGORIZED_FOODS.map((food) => [food.name, food]));

function listIngredients(food: CommonFood): Ingredient[] {
  if ('usdaId' in food) return [];
  const totalWeightG = sum(Object.values(food.ingredientsG));
  return Object.entries(food.ingredientsG).map(([name, weightG]) => ({
    name,
    share: weightG / totalWeightG,
  }));
}

function computeNutrientsPer100G(name: string, referenceFoodById: ReferenceFoodById): Nutrients {
  const food = FOOD_BY_NAME.get(name);
  if (!food) throw new Error(`Ingredient "${name}" is not the name of a common food`);
  if ('usdaId' in food) {
    const referenceFood = referenceFoodById.get(food.usdaId);
    if (!referenceFood) throw new Error(`usdaId ${food.usdaId} of "${name}" is not in SR28`);
    return referenceFood.nutrientsPer100G;
  }
  return sumNutrients(
    listIngredients(food).map((ingredient) =>
      scaleNutrients(computeNutrientsPer100G(ingredient.name, referenceFoodById), ingredient.share),
    ),
  );
}

function toSourceFood(
  food: CommonFood & { category: FoodCategory },
  referenceFoodById: ReferenceFoodById,
): SourceFood {
  const { name, aliases = [], category, baseName, hasFlavors } = food;
  const traits = { category, ingredients: listIngredients(food), baseName, hasFlavors };
  return {
    id: `common:${kebabCase(foldText(name))}`,
    name,
    common: { aliases, traits },
    nutrientsPer100G: computeNutrientsPer100G(name, referenceFoodById),
    portions: Object.entries(food.portionsG).map(([label, weightG]) => ({ label, weightG })),
  };
}

/** Gives each common food its USDA nutrients. Returns the foods in order of search rank. */
export function resolveCommonFoods(referenceFoodById: ReferenceFoodById): SourceFood[] {
  const rankedFoods = sortBy(CATEGORIZED_FOODS, [
    (food) => !food.isStaple,
    (food) => food.name.length,
  ]);
  return rankedFoods.map((food) => toSourceFood(food, referenceFoodById));
}
