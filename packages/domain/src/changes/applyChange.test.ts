import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { expect, test } from 'vitest';

import { applyChange } from './applyChange';
import { draftCreate, draftDelete, draftSave } from './drafts';

const metric = buildBodyMetric({ weightKg: 80, waistCm: null });

test('inserts a created row', () => {
  expect(applyChange(null, draftCreate('bodyMetric', metric))).toEqual(metric);
});

test('keeps the existing row when it is created again', () => {
  const change = draftCreate('bodyMetric', { ...metric, weightKg: 90 });

  expect(applyChange(metric, change)).toMatchObject({ weightKg: 80 });
});

test('keeps a concurrent edit of another field', () => {
  const change = draftSave('bodyMetric', metric, { ...metric, weightKg: 79 });

  const row = applyChange({ ...metric, waistCm: 86 }, change);

  expect(row).toMatchObject({ weightKg: 79, waistCm: 86 });
});

test('replaces a food entry whole', () => {
  const entry = buildFoodEntry({ kcal: 100, proteinG: 5 });
  const change = draftSave('foodEntry', entry, { ...entry, kcal: 200 });

  const row = applyChange({ ...entry, proteinG: 9 }, change);

  expect(row).toMatchObject({ kcal: 200, proteinG: 5 });
});

test('does not restore a deleted row on update', () => {
  const change = draftSave('bodyMetric', metric, { ...metric, weightKg: 79 });

  expect(applyChange(null, change)).toBeNull();
});

test('deletes a row that was edited concurrently', () => {
  expect(applyChange({ ...metric, weightKg: 79 }, draftDelete('bodyMetric', metric))).toBeNull();
});
