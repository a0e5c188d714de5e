import { buildSet } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../exercises';
import { findRecordSets, listExerciseCandidates } from './exerciseRecords';

const { getExercise } = createExerciseCatalog([]);
const benchPress = getExercise('bench-press');

function buildBest(heaviest: number | null) {
  return { heaviest, longest: null };
}

test('gives one trophy to three equal sets above the best', () => {
  const sets = [8, 7, 6].map((reps) => buildSet({ weightKg: 82.5, reps }));

  expect(findRecordSets(sets, benchPress, buildBest(80))).toMatchObject([
    { metric: 'heaviest', set: { reps: 8 } },
  ]);
});

test('counts a difference from unit rounding as a tie', () => {
  const sets = [buildSet({ weightKg: 102.06 })];

  expect(findRecordSets(sets, benchPress, buildBest(102.058))).toEqual([]);
});

test('gives a first value no trophy', () => {
  expect(findRecordSets([buildSet()], benchPress, buildBest(null))).toEqual([]);
});

test('ignores a warm-up above the best', () => {
  const sets = [buildSet({ kind: 'warmUp', weightKg: 70, reps: 1 }), buildSet({ weightKg: 55 })];

  expect(findRecordSets(sets, benchPress, buildBest(60))).toEqual([]);
});

test('ignores sets that were not performed', () => {
  const sets = [buildSet({ weightKg: 110, reps: 0 }), buildSet({ weightKg: 120, done: false })];

  expect(findRecordSets(sets, benchPress, buildBest(100))).toEqual([]);
});

test('does not count assistance as load', () => {
  const sets = [buildSet({ exerciseId: 'assisted-dip', weightKg: 40, reps: 8 })];

  expect(listExerciseCandidates(sets, getExercise('assisted-dip'))).toEqual([]);
});

test('sets no weight record with body weight alone', () => {
  const sets = [buildSet({ exerciseId: 'pull-up', weightKg: null, reps: 12 })];

  expect(listExerciseCandidates(sets, getExercise('pull-up'))).toEqual([]);
});

test('counts the longest hold', () => {
  const sets = [45, 70].map((durationSec) =>
    buildSet({ exerciseId: 'plank', weightKg: null, reps: null, durationSec }),
  );

  expect(listExerciseCandidates(sets, getExercise('plank'))).toMatchObject([
    { metric: 'longest', value: 70 },
  ]);
});
