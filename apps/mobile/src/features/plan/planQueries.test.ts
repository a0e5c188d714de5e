import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout, buildRoutine } from '@workout-meal-log/test/builders/plans';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import { readPlansInRange, readRoutines } from './planQueries';

test('reads the plans of a range in date order, including both bounds', () => {
  const log = createTestLog();
  const dates = ['2026-06-15', '2026-06-14', '2026-06-08', '2026-06-07'];
  commitChanges(
    log,
    dates.map((date) => draftCreate('plannedWorkout', buildPlannedWorkout({ date }))),
  );

  const plans = readPlansInRange(log.database, { firstDate: '2026-06-08', lastDate: '2026-06-14' });

  expect(plans.map(({ date }) => date)).toEqual(['2026-06-08', '2026-06-14']);
});

test('sorts routines by title without regard to case', () => {
  const log = createTestLog();
  const titles = ['Push', 'legs', 'Arms'];
  commitChanges(
    log,
    titles.map((title) => draftCreate('routine', buildRoutine({ title }))),
  );

  expect(readRoutines(log.database).map(({ title }) => title)).toEqual(['Arms', 'legs', 'Push']);
});
