import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { expect, test } from 'vitest';

import { combineFoods, createSavedFood, truncateToName } from './portionedFood';

const FAVORITE = { id: 'favorite-id', kind: 'favorite' } as const;
const twoSlices = buildFoodEntry({
  kcal: 160,
  portionLabel: '1 slice',
  portionWeightG: 30,
  portionFactor: 2,
});

test('stores the whole amount of each combined food in its item', () => {
  const meal = combineFoods([twoSlices, buildFoodEntry({ kcal: 240 })], {
    description: 'Soup and bread',
    source: 'text',
  });

  expect(meal).toMatchObject({
    kcal: 400,
    items: [
      { portionLabel: '2 slices', weightG: 60 },
      { portionLabel: null, weightG: null },
    ],
  });
});

test('saves one portion of a food that is counted', () => {
  expect(createSavedFood(twoSlices, FAVORITE)).toMatchObject({ kcal: 80, portionLabel: '1 slice' });
});

test('saves the current weight of a food that is weighed', () => {
  const food = buildFoodEntry({ kcal: 185, portionWeightG: 100, portionFactor: 2.5 });

  expect(createSavedFood(food, FAVORITE)).toMatchObject({ kcal: 185, portionWeightG: 250 });
});

test('truncates a name before a split surrogate pair', () => {
  expect(truncateToName(`${'a'.repeat(199)}🍌`)).toBe('a'.repeat(199));
});
