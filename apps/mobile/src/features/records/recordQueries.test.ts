import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { readNewRecords } from './recordQueries';

const workout = buildLiftWorkout('2026-06-08', 82.5);

test('reports a new record with the value that it beat', () => {
  const { database } = createWorkoutLog(buildLiftWorkout('2026-06-01', 80), workout);

  expect(readNewRecords(database, workout.id)).toMatchObject([
    { metric: 'heaviest', exerciseId: 'bench-press', value: 82.5, previousValue: 80 },
  ]);
});

test('does not report a first value as a new record', () => {
  expect(readNewRecords(createWorkoutLog(workout).database, workout.id)).toEqual([]);
});

test('does not report a tie as a new record', () => {
  const { database } = createWorkoutLog(buildLiftWorkout('2026-06-01', 82.5), workout);

  expect(readNewRecords(database, workout.id)).toEqual([]);
});

test('still reports a record that a later workout beat', () => {
  const { database } = createWorkoutLog(
    buildLiftWorkout('2026-06-01', 80),
    workout,
    buildLiftWorkout('2026-06-10', 90),
  );

  expect(readNewRecords(database, workout.id)).toMatchObject([{ value: 82.5 }]);
});

test('reports the segments of a faster run, longest first', () => {
  const run = buildWorkout({ type: 'run', distanceM: 5000, durationSec: 1540 });
  const earlierRun = buildWorkout({
    type: 'run',
    date: '2026-06-01',
    distanceM: 5000,
    durationSec: 1615,
  });

  const records = readNewRecords(createWorkoutLog(earlierRun, run).database, run.id);

  expect(records.map(({ segmentM }) => segmentM)).toEqual([5000, 1609.344, 1000]);
});
