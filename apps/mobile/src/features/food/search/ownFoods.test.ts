import {
  buildFoodEntry,
  buildSavedFood,
  buildSentenceEntry,
} from '@workout-meal-log/test/builders/food';
import { expect, test } from 'vitest';

import { indexOwnFoods, rankRecentFoods, searchOwnFoods } from './ownFoods';

test('ranks the foods of the meal by frequency, before the foods of other meals', () => {
  const entries = [
    buildFoodEntry({ description: 'Granola', meal: 'breakfast' }),
    buildFoodEntry({ description: 'Pasta', meal: 'dinner' }),
    buildFoodEntry({ description: 'Salmon', meal: 'dinner' }),
    buildFoodEntry({ description: 'Salmon', meal: 'dinner' }),
  ];

  const foods = rankRecentFoods(entries, 'dinner');

  expect(foods.map(({ description }) => description)).toEqual(['Salmon', 'Pasta', 'Granola']);
});

test('offers a recent food in its latest amount', () => {
  const entries = [buildFoodEntry({ portionFactor: 2 }), buildFoodEntry({ portionFactor: 1 })];

  expect(rankRecentFoods(entries)).toMatchObject([{ portionFactor: 2 }]);
});

test('offers only the latest of the sentences that list the same foods', () => {
  const entries = [
    buildSentenceEntry({ description: '230 g chicken with rice' }),
    buildSentenceEntry({ description: '200 g chicken and rice' }),
  ];

  expect(rankRecentFoods(entries)).toMatchObject([{ description: '230 g chicken with rice' }]);
});

test('leaves quick adds out of the recent foods', () => {
  expect(rankRecentFoods([buildFoodEntry({ description: 'Quick add' })])).toEqual([]);
});

test.each([
  ['brul cre', 1],
  ['CRÈME', 1],
  ['reme', 0],
  ['creme caramel', 0],
  ['%', 0],
])('the query "%s" matches "Crème brûlée" %d times', (query, expectedCount) => {
  const index = indexOwnFoods([buildSavedFood({ name: 'Crème brûlée' })], []);

  expect(searchOwnFoods(index, query)).toHaveLength(expectedCount);
});
