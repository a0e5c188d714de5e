import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { readWorkoutsInRange } from './workoutQueries';

test('reads the workouts from the first to the last date, oldest first', () => {
  const dates = ['2026-06-15', '2026-06-14', '2026-06-08', '2026-06-07'];
  const log = createWorkoutLog(...dates.map((date) => buildWorkout({ date })));

  const workouts = readWorkoutsInRange(log.database, {
    firstDate: '2026-06-08',
    lastDate: '2026-06-14',
  });

  expect(workouts.map(({ date }) => date)).toEqual(['2026-06-08', '2026-06-14']);
});
