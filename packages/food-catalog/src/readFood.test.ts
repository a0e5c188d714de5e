import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { expect, test } from 'vitest';

import { readFood } from './readFood';

const { database } = await buildTemporaryCatalog();

test('reads a common food by its id, with USDA values', () => {
  expect(readFood(database, 'common:banana')).toMatchObject({
    name: 'Banana',
    nutrientsPer100G: { kcal: 89, proteinG: 1.09, carbsG: 22.84, fatG: 0.33 },
  });
});

test('reads an unknown id as null', () => {
  expect(readFood(database, 'common:unknown')).toBeNull();
});
