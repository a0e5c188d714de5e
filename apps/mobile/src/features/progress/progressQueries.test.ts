import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { readExerciseResults } from './progressQueries';

const lastWorkout = buildLiftWorkout('2026-06-10', 80);

test('leaves out a result from before the days that end with the last workout', () => {
  const { database } = createWorkoutLog(lastWorkout, buildLiftWorkout('2026-06-02', 70));

  expect(readExerciseResults(database, 'bench-press', 7)).toMatchObject([{ weightKg: 80 }]);
});

test('includes a result of the first date that started on the day before in UTC', () => {
  const earlyWorkout = {
    ...buildLiftWorkout('2026-06-03', 70),
    startedAt: '2026-06-02T18:00:00.000Z',
  };
  const { database } = createWorkoutLog(lastWorkout, earlyWorkout);

  expect(readExerciseResults(database, 'bench-press', 7)).toMatchObject([
    { weightKg: 70 },
    { weightKg: 80 },
  ]);
});
