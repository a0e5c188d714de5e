import { foodItemSchema } from '@workout-meal-log/domain/nutrition';
import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeFoodNutrients } from '../catalogFood';
import { parseMealText } from './parseMealText';

const { database } = await buildTemporaryCatalog();

const MEAL_WORDS = [
  'a 0 2 1/0 ½ 1,5 999999 half dozen x g cup slices large whole',
  'and with no on or extra , . ( ) fried dry diet constructor',
  'egg eggs toast milk latte sandwich burrito cheese rice oats porridge',
].flatMap((line) => line.split(' '));
const mealWordLists = fc.array(fc.constantFrom(...MEAL_WORDS), { maxLength: 12 });

test('returns an unknown word as it was typed, beside the known foods', () => {
  expect(parseMealText(database, 'toast and Zorblax')).toMatchObject({
    items: [{ food: { name: 'Toast' } }],
    unmatchedWords: ['Zorblax'],
  });
});

test.each(['chair', 'perk', 'solids', '寿司', '🍕'])('guesses no food for "%s"', (text) => {
  expect(parseMealText(database, text)).toEqual({ items: [], unmatchedWords: [text] });
});

test('ignores the words around a meal', () => {
  const text = 'I just had a banana at 8:30 am on the way to work';

  expect(parseMealText(database, text).unmatchedWords).toEqual([]);
});

test('returns a diet claim that no food matches', () => {
  expect(parseMealText(database, 'sugar free jam').unmatchedWords).toEqual(['sugar', 'free']);
});

test('does not read an energy value as a count', () => {
  expect(parseMealText(database, 'cookie 120 kcal')).toMatchObject({
    items: [{ quantity: 1 }],
    unmatchedWords: ['120', 'kcal'],
  });
});

test.each([
  ['200 rice', ['200', 'rice']],
  ['0 eggs', ['0', 'eggs']],
])('refuses the impossible amount in "%s"', (text, unmatchedWords) => {
  expect(parseMealText(database, text)).toEqual({ items: [], unmatchedWords });
});

test('returns nothing for empty text', () => {
  expect(parseMealText(database, ' ')).toEqual({ items: [], unmatchedWords: [] });
});

test('parses a text of 4,000 characters', () => {
  expect(parseMealText(database, 'an egg, '.repeat(500)).items).toHaveLength(500);
});

test('refuses a text of 4,001 characters', () => {
  expect(() => parseMealText(database, 'a'.repeat(4001))).toThrow(
    'text must have at most 4000 characters, received 4001',
  );
});

test('returns only items that can be saved, for any text', () => {
  const texts = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    mealWordLists.map((words) => words.join(' ')),
  );

  fc.assert(
    fc.property(texts, (text) => {
      for (const { food, portion, weightG } of parseMealText(database, text).items) {
        const item = {
          name: food.name,
          portionLabel: portion.label,
          weightG,
          ...computeFoodNutrients(food, weightG),
        };
        expect(foodItemSchema.safeParse(item).error).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test('never drops an unknown word, wherever it stands', () => {
  fc.assert(
    fc.property(mealWordLists, mealWordLists, (wordsBefore, wordsAfter) => {
      const text = [...wordsBefore, 'zorblax', ...wordsAfter].join(' ');

      expect(parseMealText(database, text).unmatchedWords).toContain('zorblax');
    }),
    { seed: 1, numRuns: 500 },
  );
});
