import type { LocalDate } from '@workout-meal-log/domain/dates';
import { MEALS, sumNutrients, truncateToName } from '@workout-meal-log/domain/nutrition';
import {
  type CatalogDatabase,
  computeFoodNutrients,
  parseMealText,
} from '@workout-meal-log/food-catalog';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { trim } from 'es-toolkit';

import { createTextReply, createToolReply } from './fakeReply';
import { findMatch, normalizeRequest } from './keywords';
import { findPastDay, PAST_DAY_PATTERN } from './pastDays';

const INTRODUCTION_PATTERN =
  /^((can|could) you )?(please )?(log|add|track|((i|we)('ve|’ve)? )?(just )?(ate|had|made|drank|eaten|grabbed))\b:?/i;
const OCCASION_PATTERN =
  /\b((for|at|as|to) (an? )?(breakfast|lunch|dinner|snack)|(breakfast|lunch|dinner|snack) *(was|:)|tonight|(before|after) (the|my) \w+)(?!\w)/gi;
const DAY_PHRASE_PATTERN = new RegExp(`(\\b(on|to) )?${PAST_DAY_PATTERN.source}(['’]s)?`, 'i');
// The meal parser skips most of these words, but with them a sentence reports no meal of one day.
const NON_REPORT_PATTERN =
  /\?|n't\b|'ll\b|^(is|are|what|how)\b|\b(not|never|skip\w*|want|need|might|maybe|going|gonna|will|should|would|if|later|tomorrow|next|week|usually|every|instead)\b/;
// Left in a description, these mean that it is more than a list of foods: "my wife had a burger".
const SENTENCE_WORD_PATTERN = /\b(i|we|he|she|they|had|has|ate|eats?|buy|bought|or)\b/i;
const FOOD_QUESTION_PATTERN =
  /(?:^can i (?:eat|have)|\b(?:calories|protein) (?:are |is )?in) (.+?)(?: today)?\??$/;

const PUNCTUATION = [' ', '\n', ',', '.', '?', '!'];
const CANNED_ESTIMATE = { kcal: 250, proteinG: 10, carbsG: 30, fatG: 10 };
const CANNED_PLATE = {
  description: 'Salmon, rice and broccoli',
  foods: [
    { text: 'salmon', grams: 150 },
    { text: 'rice', grams: 180 },
    { text: 'broccoli', grams: 90 },
  ],
};

function readOccasion(text: string, today: LocalDate): object {
  const mealText = text.replace('this morning', 'breakfast').replace('last night', 'dinner');
  const meal =
    MEALS.find((name) => text.includes(name)) ?? MEALS.find((name) => mealText.includes(name));
  return { meal, day: findPastDay(text, today) };
}

/** The fake cannot see, so every photo shows the same plate. */
export function answerPhoto(text: string, today: LocalDate): ModelReply {
  return createToolReply('logFood', { ...CANNED_PLATE, ...readOccasion(text, today) });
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

function readDescription(request: string): string {
  const sentence = request.replace(DAY_PHRASE_PATTERN, '').replace(OCCASION_PATTERN, '');
  return trim(trim(sentence, PUNCTUATION).replace(INTRODUCTION_PATTERN, ''), PUNCTUATION);
}

/** Proposes one meal, and only when the catalog matches every word. */
export function answerFoodReport(
  catalog: CatalogDatabase,
  request: string,
  today: LocalDate,
): ModelReply | null {
  const text = normalizeRequest(request);
  const isCommand = /^(log|add|track)\b/.test(text);
  if (NON_REPORT_PATTERN.test(isCommand ? text.replace('?', '') : text)) return null;
  if (MEALS.filter((meal) => text.includes(meal)).length > 1) return null;

  const description = readDescription(request);
  if (SENTENCE_WORD_PATTERN.test(description)) return null;
  const { items, unmatchedWords } = parseMealText(catalog, description);
  if (items.length === 0 || unmatchedWords.length > 0) return null;
  const foods = [{ text: description }];
  return createToolReply('logFood', { description, foods, ...readOccasion(text, today) });
}

/** Answers the meal parser. Words that the catalog lacks become one food with a canned estimate. */
export function answerMealText(catalog: CatalogDatabase, request: string): ModelReply {
  const description = truncateToName(readDescription(request));
  const { items, unmatchedWords } = parseMealText(catalog, description);
  const foods: object[] = items.map(({ food, weightG }) => ({
    text: food.name,
    grams: weightG,
    estimate: computeFoodNutrients(food, weightG),
  }));
  if (unmatchedWords.length > 0) {
    foods.push({ text: unmatchedWords.join(' '), estimate: CANNED_ESTIMATE });
  }
  if (foods.length === 0) return createTextReply('none');
  return createToolReply('logFood', { description, foods });
}
