import { expect, test } from 'vitest';

import { suggestMeal } from './mealTimes';

test.each([
  ['01:30', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:30', 'snack'],
  ['19:00', 'dinner'],
  ['23:00', 'snack'],
])('at %s suggests %s', (time, expectedMeal) => {
  expect(suggestMeal(time)).toBe(expectedMeal);
});
