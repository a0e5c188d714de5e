import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import { readWorkoutsInRange } from './workoutQueries';

test('reads the workouts from the first to the last date, oldest first', () => {
  const log = createTestLog();
  const dates = ['2026-06-15', '2026-06-14', '2026-06-08', '2026-06-07'];
  commitChanges(
    log,
    dates.map((date) => draftCreate('workout', buildWorkout({ date }))),
  );

  const workouts = readWorkoutsInRange(log.database, {
    firstDate: '2026-06-08',
    lastDate: '2026-06-14',
  });

  expect(workouts.map(({ date }) => date)).toEqual(['2026-06-08', '2026-06-14']);
});
