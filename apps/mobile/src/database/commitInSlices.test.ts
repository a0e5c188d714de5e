import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import {
  createTestLog,
  disableWrites,
  fillDisk,
  readAllChanges,
  readAllRows,
} from '@workout-meal-log/test/support/testLog';
import { AbortError, range, uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { commitChanges } from './commitChanges';
import { commitInSlices, rollBackInterruptedBatches } from './commitInSlices';

const FOUR_SLICES = range(1600).map(() => draftCreate('bodyMetric', buildBodyMetric()));

test('commits every slice to one batch', async () => {
  const log = createTestLog();

  const batchId = await commitInSlices(log, FOUR_SLICES, 'import');

  expect(readAllRows(log, 'bodyMetric')).toHaveLength(1600);
  expect(uniq(readAllChanges(log).map((change) => change.batchId))).toEqual([batchId]);
});

test('reports the progress between slices', async () => {
  const onProgress = vi.fn();

  await commitInSlices(createTestLog(), FOUR_SLICES, 'import', { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

test('ends a slice after the samples of five workouts', async () => {
  const drafts = range(10).map(() => draftCreate('workoutSamples', buildWorkoutSamples()));
  const onProgress = vi.fn();

  await commitInSlices(createTestLog(), drafts, 'import', { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('notifies the readers once', async () => {
  const onWrite = vi.fn();

  await commitInSlices({ ...createTestLog(), onWrite }, FOUR_SLICES, 'import');

  expect(onWrite.mock.calls).toEqual([[['bodyMetric']]]);
});

test('leaves no row and no change after an abort', async () => {
  const log = createTestLog();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(commitInSlices(log, FOUR_SLICES, 'import', options)).rejects.toThrow(AbortError);

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
  expect(readAllChanges(log)).toEqual([]);
});

test('rolls back the earlier slices when a draft is invalid', async () => {
  const log = createTestLog();
  const drafts = [...FOUR_SLICES, draftCreate('bodyMetric', buildBodyMetric({ weightKg: 0 }))];

  await expect(commitInSlices(log, drafts, 'import')).rejects.toThrow('weightKg');

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('keeps the log as it was when the disk fills up', async () => {
  const log = createTestLog();
  const metric = buildBodyMetric();
  commitChanges(log, [draftCreate('bodyMetric', metric)]);

  const commit = commitInSlices(log, FOUR_SLICES, 'import', { onProgress: () => fillDisk(log) });

  await expect(commit).rejects.toThrow('disk is full');
  expect(readAllRows(log, 'bodyMetric')).toEqual([metric]);
});

test('completes a rollback that failed once the disk accepts writes again', async () => {
  const log = createTestLog();
  const options = { onProgress: () => disableWrites(log) };
  await expect(commitInSlices(log, FOUR_SLICES, 'import', options)).rejects.toThrow('readonly');
  log.database.run('pragma query_only = off');

  await rollBackInterruptedBatches(log);

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('does not roll back a batch that is still running', async () => {
  const log = createTestLog();

  await Promise.all([commitInSlices(log, FOUR_SLICES, 'import'), rollBackInterruptedBatches(log)]);

  expect(readAllRows(log, 'bodyMetric')).toHaveLength(1600);
});
