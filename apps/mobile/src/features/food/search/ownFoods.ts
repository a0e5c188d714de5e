import {
  convertSavedFood,
  createPortionedFood,
  type FoodEntry,
  getFoodKey,
  type Meal,
  type PortionedFood,
  type SavedFood,
} from '@workout-meal-log/domain/nutrition';
import { deburr, orderBy, uniqBy } from 'es-toolkit';

import { QUICK_ADD_DESCRIPTION } from './quickAdd';

const WORD_SEPARATORS = /[\s,.()/-]+/g;

/** Sentences that list the same foods count as one, whatever their amounts and wording. */
function getUsageKey(entry: FoodEntry): string {
  const isSentence = entry.source === 'text' && entry.items.length > 0;
  if (!isSentence) return getFoodKey(entry);
  const itemNames = entry.items.map(({ name }) => name);
  return itemNames.sort().join('/');
}

/**
 * Returns each food once, at its latest amount. Foods that were eaten most often at `meal` come
 * first, then the most recent. `entries` must be newest first.
 */
export function rankRecentFoods(entries: FoodEntry[], meal?: Meal): PortionedFood[] {
  const usageByKey = new Map<string, { latestEntry: FoodEntry; mealCount: number }>();
  for (const entry of entries) {
    if (entry.description === QUICK_ADD_DESCRIPTION) continue;
    const key = getUsageKey(entry);
    const usage = usageByKey.get(key) ?? { latestEntry: entry, mealCount: 0 };
    if (entry.meal === meal) usage.mealCount += 1;
    usageByKey.set(key, usage);
  }
  const usages = orderBy([...usageByKey.values()], ['mealCount'], ['desc']);
  return usages.map(({ latestEntry }) => createPortionedFood(latestEntry));
}

/** Puts a space before every word, so that a word's prefix is found with `includes`. */
function foldWords(text: string): string {
  return ` ${deburr(text).toLowerCase()}`.replace(WORD_SEPARATORS, ' ');
}

export type OwnFoodIndex = { food: PortionedFood; foldedName: string }[];

export function indexOwnFoods(savedFoods: SavedFood[], recentEntries: FoodEntry[]): OwnFoodIndex {
  const foods = [...savedFoods.map(convertSavedFood), ...rankRecentFoods(recentEntries)];
  return uniqBy(foods, getFoodKey).map((food) => ({
    food,
    foldedName: foldWords(food.description),
  }));
}

/** Returns the foods in whose name every word of `query` starts a word, shortest name first. */
export function searchOwnFoods(index: OwnFoodIndex, query: string): PortionedFood[] {
  const prefixes = foldWords(query).match(/ \S+/g) ?? [];
  const matches = index.filter(({ foldedName }) =>
    prefixes.every((prefix) => foldedName.includes(prefix)),
  );
  return orderBy(matches, [({ foldedName }) => foldedName.length], ['asc']).map(({ food }) => food);
}
