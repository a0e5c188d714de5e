import { draftCreate } from '@workout-meal-log/domain/changes';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from './commitChanges';

function storeSets(sets: SetLog[]) {
  const log = createTestLog();
  commitChanges(log, [draftCreate('workout', buildWorkout({ sets }))]);
  return log;
}

const supersetSets = ['bench-press', 'bench-press', 'squat', 'bench-press'].map((exerciseId) =>
  buildSet({ exerciseId }),
);

test.each<Partial<SetLog>>([
  { kind: 'warmUp' },
  { reps: null, weightKg: null },
  { durationSec: 0 },
  { distanceM: 400 },
  { rpe: 8.5 },
  { notes: 'Seat 4' },
  { done: false },
])('reads a set with %o as it was stored', (fields) => {
  const sets = [buildSet(), buildSet(fields), buildSet()];

  expect(readAllRows(storeSets(sets), 'workout')[0]?.sets).toEqual(sets);
});

test('keeps the exercise of each set when exercises alternate', () => {
  expect(readAllRows(storeSets(supersetSets), 'workout')[0]?.sets).toEqual(supersetSets);
});

test('keeps the sets of a workout in its change', () => {
  expect(readAllChanges(storeSets(supersetSets))).toMatchObject([
    { before: null, after: { sets: supersetSets } },
  ]);
});
