import {
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
} from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from './commitChanges';
import type { Log } from './Log';
import { undoChanges } from './undoChanges';
import { redoInSlices } from './undoInSlices';

const metric = buildBodyMetric({ weightKg: 80 });
const creation = draftCreate('bodyMetric', metric);
const update = draftSave('bodyMetric', metric, { ...metric, weightKg: 79 });

function commitBatch(log: Log, ...drafts: ChangeDraft[]) {
  commitChanges(log, drafts);
  return readAllChanges(log).slice(-drafts.length);
}

test.each([
  ['an update', update],
  ['a delete', draftDelete('bodyMetric', metric)],
])('restores the row as it was before %s', (_, draft) => {
  const log = createTestLog();
  commitBatch(log, creation);
  const batch = commitBatch(log, draft);

  undoChanges(log, batch);

  expect(readAllRows(log, 'bodyMetric')).toEqual([metric]);
});

test('undoes a batch that changed one row twice', () => {
  const log = createTestLog();
  const batch = commitBatch(log, creation, update);

  undoChanges(log, batch);

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('undoes nothing when a later edit blocks one change of the batch', () => {
  const log = createTestLog();
  const batch = commitBatch(log, creation, draftCreate('bodyMetric', buildBodyMetric()));
  commitBatch(log, update);

  const { blockedChanges } = undoChanges(log, batch);

  expect(blockedChanges).toMatchObject([{ entityId: metric.id }]);
  expect(readAllRows(log, 'bodyMetric')).toHaveLength(2);
});

test('allows an undo once the later edit is undone', () => {
  const log = createTestLog();
  const firstBatch = commitBatch(log, creation);
  undoChanges(log, commitBatch(log, update));

  undoChanges(log, firstBatch);

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('ignores a second undo of the same change', () => {
  const log = createTestLog();
  const batch = commitBatch(log, creation);
  undoChanges(log, batch);

  expect(undoChanges(log, batch)).toEqual({ undoableChanges: [], blockedChanges: [] });
});

test('redoes an undone batch', async () => {
  const log = createTestLog();
  const batch = commitBatch(log, creation, update);
  undoChanges(log, batch);

  await redoInSlices(log, batch);

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ weightKg: 79 }]);
});

test('refuses a redo that would overwrite a later edit', async () => {
  const log = createTestLog();
  commitBatch(log, creation);
  const batch = commitBatch(log, update);
  undoChanges(log, batch);
  commitBatch(log, draftSave('bodyMetric', metric, { ...metric, weightKg: 75 }));

  expect(await redoInSlices(log, batch)).toBe(false);
  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ weightKg: 75 }]);
});

test('records a redone import as an import', async () => {
  const log = createTestLog();
  commitChanges(log, [creation], 'import');
  const batch = readAllChanges(log);
  undoChanges(log, batch);

  await redoInSlices(log, batch);

  expect(readAllChanges(log).at(-1)).toMatchObject({ operation: 'create', actor: 'import' });
});
