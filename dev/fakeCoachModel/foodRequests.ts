import { MEALS, truncateToName } from '@workout-meal-log/domain/nutrition';
import {
  type CatalogDatabase,
  computeFoodNutrients,
  parseMealText,
} from '@workout-meal-log/food-catalog';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { createToolReply } from './fakeReply';
import { listDays } from './keywords';

const INTRODUCTION_PATTERN =
  /^(please )?(log|add|track|i('ve|’ve)? (just )?(ate|had|drank|eaten)|ate|had)\b:?/i;
const OCCASION_PATTERN =
  /\b((for|at|as) (an? )?(breakfast|lunch|dinner|snack)|(breakfast|lunch|dinner)( today)?( was|:)|today|yesterday|tonight|this morning)(?!\w)/gi;

const CANNED_ESTIMATE = { kcal: 250, proteinG: 10, carbsG: 30, fatG: 10 };
const CANNED_PLATE = {
  description: 'Salmon, rice and broccoli',
  foods: [
    { text: 'salmon', grams: 150 },
    { text: 'rice', grams: 180 },
    { text: 'broccoli', grams: 90 },
  ],
};

function readOccasion(request: string): object {
  const text = request.toLowerCase();
  return { meal: MEALS.find((meal) => text.includes(meal)), day: listDays(text)[0] };
}

/** The fake cannot see, so every photo shows the same plate. */
export function answerPhoto(request: string): ModelReply {
  return createToolReply('logFood', { ...CANNED_PLATE, ...readOccasion(request) });
}

/** Words that the catalog lacks become one food with a canned estimate. */
export function answerFoodReport(
  catalog: CatalogDatabase,
  request: string,
  { isMealExpected }: { isMealExpected: boolean },
): ModelReply | null {
  const sentence = request.replace(OCCASION_PATTERN, '').trim();
  const description = truncateToName(
    sentence
      .replace(INTRODUCTION_PATTERN, '')
      .replace(/[.\s]+$/, '')
      .trim(),
  );
  const { items, unmatchedWords } = parseMealText(catalog, description);
  const isMeal =
    isMealExpected || INTRODUCTION_PATTERN.test(sentence) || items.length >= unmatchedWords.length;
  if (!isMeal || items.length + unmatchedWords.length === 0) return null;

  const matchedFoods = items.map(({ food, weightG }) => ({
    text: food.name,
    grams: weightG,
    estimate: computeFoodNutrients(food, weightG),
  }));
  const foods =
    unmatchedWords.length === 0
      ? [{ text: description }]
      : [...matchedFoods, { text: unmatchedWords.join(' '), estimate: CANNED_ESTIMATE }];
  return createToolReply('logFood', { description, foods, ...readOccasion(request) });
}
