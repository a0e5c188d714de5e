import type { Workout } from '@workout-meal-log/domain/workouts';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { readPreviousSets } from './exerciseHistoryQueries';

function readPreviousWeights(workouts: Workout[]) {
  const { database } = createWorkoutLog(...workouts);
  const sets = readPreviousSets(database, ['bench-press']).get('bench-press');
  return sets?.map(({ weightKg }) => weightKg);
}

test('takes previous sets from the latest workout, not the last one saved', () => {
  const workouts = [buildLiftWorkout('2026-06-08', 75), buildLiftWorkout('2026-06-01', 80)];

  expect(readPreviousWeights(workouts)).toEqual([75]);
});

test('ignores a workout in which the exercise was skipped', () => {
  const skippedWorkout = buildWorkout({ sets: [buildSet({ weightKg: 90, done: false })] });

  expect(readPreviousWeights([buildLiftWorkout('2026-06-01', 80), skippedWorkout])).toEqual([80]);
});

test('returns only the sets of the exercise, with its warm-up', () => {
  const sets = [
    buildSet({ kind: 'warmUp', weightKg: 40 }),
    buildSet({ exerciseId: 'barbell-row', weightKg: 60 }),
    buildSet({ weightKg: 80 }),
  ];

  expect(readPreviousWeights([buildWorkout({ sets })])).toEqual([40, 80]);
});

test('returns no sets for an exercise without history', () => {
  expect(readPreviousWeights([])).toEqual([]);
});
