import type { CatalogDatabase } from '../schema';
import { searchFoods } from '../search/searchFoods';
import type { ParsedMeal } from './parsedMeal';

const SEPARATOR = /,|\band\b|\bwith\b/i;
const COUNT_WORDS = ['zero', 'one', 'two', 'three', 'four'];
const LEADING_COUNT = /^(\d+|one|two|three|four)\s+/i;

export function parseMealText(database: CatalogDatabase, text: string): ParsedMeal {
  const meal: ParsedMeal = { items: [], unmatchedWords: [] };
  for (const sourceText of text.split(SEPARATOR).map((part) => part.trim())) {
    const countText = LEADING_COUNT.exec(sourceText)?.[1]?.toLowerCase() ?? '1';
    const quantity = Number(countText) || Math.max(1, COUNT_WORDS.indexOf(countText));
    const [food] = searchFoods(database, sourceText.replace(LEADING_COUNT, ''), 1);
    if (food) {
      const [portion] = food.portions;
      meal.items.push({ food, quantity, portion, weightG: quantity * portion.weightG, sourceText });
    } else if (sourceText !== '') {
      meal.unmatchedWords.push(...sourceText.split(/\s+/));
    }
  }
  return meal;
}

/** Tells a description of a meal from a search for one food. */
export function isMealSentence(database: CatalogDatabase, text: string): boolean {
  return LEADING_COUNT.test(text) || parseMealText(database, text).items.length > 1;
}
