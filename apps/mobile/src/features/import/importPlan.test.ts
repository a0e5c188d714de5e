import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildHevyCsv, buildHevyHistory } from '@workout-meal-log/test/builders/importFiles';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { importCsv } from '@workout-meal-log/test/support/importLog';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';

const ONE_WORKOUT_CSV = buildHevyCsv([{ date: '2026-06-09' }]);

test('records the file as the first change of the batch', async () => {
  const log = createTestLog();

  const batchId = await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllChanges(log)).toMatchObject([
    { batchId, actor: 'import', after: { fileName: 'workouts.csv', rowCount: 20 } },
    { batchId, actor: 'import', entity: 'workout' },
  ]);
});

test('adds only the two new workouts of a later export', async () => {
  const log = createTestLog();
  await importCsv(log, buildHevyCsv(buildHevyHistory(52).slice(2)));

  await importCsv(log, buildHevyCsv(buildHevyHistory(52)));

  expect(readAllRows(log, 'workout')).toHaveLength(52);
});

test('does not repeat a workout that was logged in the app', async () => {
  const log = createTestLog();
  const workout = buildWorkout({
    date: '2026-06-09',
    startedAt: '2026-06-09T16:05:00.000Z',
    sets: [buildSet()],
  });
  commitChanges(log, [draftCreate('workout', workout)]);

  await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllRows(log, 'workout')).toEqual([workout]);
});

test('completes the planned workout of an imported day', async () => {
  const log = createTestLog();
  commitChanges(log, [draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-09' }))]);

  await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
});
