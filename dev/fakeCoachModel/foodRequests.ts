import { MEALS, sumNutrients, truncateToName } from '@workout-meal-log/domain/nutrition';
import {
  type CatalogDatabase,
  computeFoodNutrients,
  parseMealText,
} from '@workout-meal-log/food-catalog';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { createTextReply, createToolReply } from './fakeReply';
import { findMatch, listDays } from './keywords';

const INTRODUCTION_PATTERN =
  /^((can|could) you )?(please )?(log|add|track|(i('ve|’ve)? )?(just )?(ate|had|made|drank|eaten))\b:?/i;
const OCCASION_PATTERN =
  /\b((for|at|as|to) (an? )?(breakfast|lunch|dinner|snack)|(breakfast|lunch|dinner)( today| yesterday| last night)?( was|:)|(to )?today|yesterday|tonight|last night|this morning|(before|after) (the|my) \w+)(?!\w)/gi;
const FOOD_QUESTION_PATTERN =
  /(?:^can i (?:eat|have)|\b(?:calories|protein) (?:are |is )?in) (.+?)(?: today)?\??$/;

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

export function answerFoodQuestion(catalog: CatalogDatabase, text: string): ModelReply | null {
  const description = findMatch(text, FOOD_QUESTION_PATTERN);
  if (!description) return null;
  const { items, unmatchedWords } = parseMealText(catalog, truncateToName(description));
  if (items.length === 0 || unmatchedWords.length > 0) return null;

  const { kcal, proteinG } = sumNutrients(
    items.map(({ food, weightG }) => computeFoodNutrients(food, weightG)),
  );
  return createTextReply(
    `That’s about ${Math.round(kcal).toLocaleString('en-US')} kcal, with ${Math.round(proteinG)} g of protein.`,
  );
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
      .replace(/[.?!\s]+$/, '')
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
