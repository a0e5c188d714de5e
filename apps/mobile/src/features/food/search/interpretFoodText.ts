import {
  getFoodKey,
  type PortionedFood,
  setPortionFactor,
} from '@workout-meal-log/domain/nutrition';
import {
  type CatalogDatabase,
  isMealSentence,
  parseMealText,
  searchFoods,
} from '@workout-meal-log/food-catalog';
import { uniqBy } from 'es-toolkit';

import { convertCatalogFood } from './convertCatalogFood';
import { type OwnFoodIndex, searchOwnFoods } from './ownFoods';
import { parseQuickAdd } from './quickAdd';

const MAX_OWN_RESULT_COUNT = 8;
const MAX_CATALOG_RESULT_COUNT = 25;

export interface FoodSources {
  ownFoods: OwnFoodIndex;
  catalog: CatalogDatabase | null;
}

export interface Sentence {
  foods: PortionedFood[];
  unmatchedWords: string[];
}

export type Interpretation =
  | { kind: 'empty' }
  | { kind: 'quickAdd'; food: PortionedFood }
  | { kind: 'sentence'; sentence: Sentence }
  | { kind: 'search'; results: PortionedFood[] };

/** Returns the user's own foods, then the catalog's. */
export function searchAllFoods({ ownFoods, catalog }: FoodSources, query: string): PortionedFood[] {
  const ownResults = searchOwnFoods(ownFoods, query).slice(0, MAX_OWN_RESULT_COUNT);
  const catalogResults = catalog ? searchFoods(catalog, query, MAX_CATALOG_RESULT_COUNT) : [];
  return uniqBy(
    [...ownResults, ...catalogResults.map((food) => convertCatalogFood(food))],
    getFoodKey,
  );
}

function readQuickAdd({ catalog }: FoodSources, text: string): PortionedFood | null {
  const food = parseQuickAdd(text);
  // In "two eggs and a cookie 120 kcal", the calories may be those of the last food only.
  return food && catalog && isMealSentence(catalog, food.description) ? null : food;
}

function readSentence({ catalog, ownFoods }: FoodSources, text: string): Sentence | null {
  // The user's own numbers for "Rice and beans" win over an estimate. An earlier estimate does not.
  const namesOwnFood = searchOwnFoods(ownFoods, text).some(
    ({ description, source }) =>
      source !== 'text' && description.toLowerCase() === text.toLowerCase(),
  );
  if (!catalog || namesOwnFood || !isMealSentence(catalog, text)) return null;

  const { items, unmatchedWords } = parseMealText(catalog, text);
  const foods = items
    .filter(({ weightG }) => weightG > 0)
    .map(({ food, portion, quantity }) =>
      setPortionFactor(convertCatalogFood(food, portion), quantity),
    );
  return foods.length === 0 ? null : { foods, unmatchedWords };
}

/** Decides what the text of the Add food field means. */
export function interpretFoodText(sources: FoodSources, text: string): Interpretation {
  if (text.trim() === '') return { kind: 'empty' };

  const food = readQuickAdd(sources, text);
  if (food) return { kind: 'quickAdd', food };

  const sentence = readSentence(sources, text.trim());
  return sentence
    ? { kind: 'sentence', sentence }
    : { kind: 'search', results: searchAllFoods(sources, text) };
}
