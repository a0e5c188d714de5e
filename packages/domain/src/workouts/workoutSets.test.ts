import { buildSet } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../exercises';
import { computeVolumeKg, groupSetsByExercise, isWorkingSet } from './workoutSets';

const { getExercise } = createExerciseCatalog([]);

test('groups the alternating sets of a superset by exercise', () => {
  const sets = [
    buildSet({ exerciseId: 'pull-up', reps: 8 }),
    buildSet({ exerciseId: 'dip', reps: 12 }),
    buildSet({ exerciseId: 'pull-up', reps: 7 }),
  ];

  expect(groupSetsByExercise(sets)).toMatchObject([
    { exerciseId: 'pull-up', sets: [{ reps: 8 }, { reps: 7 }] },
    { exerciseId: 'dip', sets: [{ reps: 12 }] },
  ]);
});

test.each([
  ['a warm-up', buildSet({ kind: 'warmUp' })],
  ['a skipped set', buildSet({ done: false })],
  ['a set of 0 reps', buildSet({ reps: 0 })],
])('does not count %s as a working set', (_, set) => {
  expect(isWorkingSet(set)).toBe(false);
});

test('counts a hold as a working set', () => {
  expect(isWorkingSet(buildSet({ reps: null, weightKg: null, durationSec: 45 }))).toBe(true);
});

test('sums the volume of the working sets', () => {
  const sets = [
    buildSet({ kind: 'warmUp', weightKg: 40, reps: 10 }),
    buildSet({ weightKg: 80, reps: 5 }),
    buildSet({ kind: 'drop', weightKg: 60, reps: 8 }),
  ];

  expect(computeVolumeKg(sets, getExercise)).toBe(880);
});

test('does not count assistance as volume', () => {
  const sets = [buildSet({ exerciseId: 'assisted-pull-up', weightKg: 30, reps: 8 })];

  expect(computeVolumeKg(sets, getExercise)).toBe(0);
});
