import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { expect, test } from 'vitest';

import { parseMealText } from './parseMealText';

const { database } = await buildTemporaryCatalog();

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
