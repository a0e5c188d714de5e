import { buildSet } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../exercises';
import { computeExerciseResult } from './exerciseResult';

const { getExercise } = createExerciseCatalog([]);
const benchPress = getExercise('bench-press');

test('estimates the one-rep max from a lighter set when that implies more', () => {
  const sets = [buildSet({ weightKg: 80, reps: 1 }), buildSet({ weightKg: 75, reps: 6 })];

  expect(computeExerciseResult(sets, benchPress)).toMatchObject({ weightKg: 80, oneRepMaxKg: 90 });
});

test('takes a single rep as the one-rep max', () => {
  expect(computeExerciseResult([buildSet({ reps: 1 })], benchPress).oneRepMaxKg).toBe(80);
});

test('estimates no one-rep max from 30 reps', () => {
  expect(computeExerciseResult([buildSet({ reps: 30 })], benchPress).oneRepMaxKg).toBeNull();
});

test('estimates no one-rep max from weight added to the body', () => {
  const sets = [buildSet({ exerciseId: 'pull-up', weightKg: 10 })];

  expect(computeExerciseResult(sets, getExercise('pull-up')).oneRepMaxKg).toBeNull();
});
