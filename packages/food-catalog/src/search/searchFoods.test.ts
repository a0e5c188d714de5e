import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { searchFoods } from './searchFoods';

const { database } = await buildTemporaryCatalog();

function searchNames(query: string, limit = 5): string[] {
  return searchFoods(database, query, limit).map((food) => food.name);
}

test.each([
  ['egg', 'Egg'],
  ['toast', 'Toast'],
  ['latte', 'Latte'],
  ['rice', 'White rice'],
  ['chicken burrito', 'Chicken burrito'],
])('ranks what "%s" usually means first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each(['str', 'strawb', 'strawberri', 'strawberrie', 'strawberries', 'strawberry'])(
  'finds strawberries from "%s"',
  (query) => {
    expect(searchNames(query)).toContain('Strawberries');
  },
);

test.each(['yogh', 'yoghur', 'yoghurt'])('finds yogurt from the British "%s"', (query) => {
  expect(searchNames(query)).toContain('Yogurt');
});

test.each([
  ['brocoli', 'Broccoli'],
  ['chikcen breast', 'Chicken breast'],
])('corrects the typo in "%s"', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('finds a food by an alias', () => {
  expect(searchNames('aubergine')[0]).toBe('Eggplant');
});

test('lists matches in the name before matches in an alias', () => {
  expect(searchNames('ch', 3)).toEqual(['Chicken', 'Cheese pizza', 'Cheeseburger']);
});

test.each([
  ['banana', 'Bananas, raw', 'Sundae'],
  ['egg', 'Fried egg', 'Noodles'],
])('for "%s", lists the name match %s before the alias match %s', (query, ...expectedNames) => {
  const names = searchNames(query, 500).filter((name) => expectedNames.includes(name));

  expect(names).toEqual(expectedNames);
});

test('matches the start of every word', () => {
  expect(searchNames('chick bre')[0]).toBe('Chicken breast');
});

test('matches words in any order', () => {
  expect(searchNames('rice brown')[0]).toBe('Brown rice');
});

test('lists generic foods after common foods', () => {
  expect(searchNames('papaya', 3)).toEqual(['Papaya', 'Papaya salad', 'Papayas, raw']);
});

test('treats FTS operators as text', () => {
  expect(searchNames('"banana* -(^')[0]).toBe('Banana');
});

test.each(['', '  ', '***', 'qzxv'])('finds nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('returns at most the limit for any text', () => {
  const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(queries, (query) => {
      expect(searchNames(query, 5).length).toBeLessThanOrEqual(5);
    }),
    { seed: 1, numRuns: 300 },
  );
});
