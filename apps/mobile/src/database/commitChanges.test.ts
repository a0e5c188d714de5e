import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges, RowDeletedError } from './commitChanges';

const metric = buildBodyMetric({ weightKg: 80 });
const creation = draftCreate('bodyMetric', metric);

test('queues a change with its actor and time', () => {
  const log = createTestLog({ now: '2026-06-10T10:00:00.000Z' });

  commitChanges(log, [creation], 'coach');

  expect(readAllChanges(log)).toMatchObject([
    { status: 'pending', actor: 'coach', createdAt: '2026-06-10T10:00:00.000Z', after: metric },
  ]);
});

test('writes nothing when one draft of a batch is invalid', () => {
  const log = createTestLog();
  const invalidDraft = draftCreate('bodyMetric', buildBodyMetric({ weightKg: -5 }));

  expect(() => commitChanges(log, [creation, invalidDraft])).toThrow('weightKg');

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
  expect(readAllChanges(log)).toEqual([]);
});

test('records one change when the same row is created twice', () => {
  const log = createTestLog();
  commitChanges(log, [creation]);

  commitChanges(log, [creation]);

  expect(readAllChanges(log)).toHaveLength(1);
});

test('refuses an update of a row that no longer exists', () => {
  const update = draftSave('bodyMetric', metric, { ...metric, weightKg: 79 });

  expect(() => commitChanges(createTestLog(), [update])).toThrow(RowDeletedError);
});

test('ignores an automatic create of a row that was deleted', () => {
  const log = createTestLog();
  commitChanges(log, [creation, draftDelete('bodyMetric', metric)]);

  commitChanges(log, [creation], 'health');

  expect(readAllRows(log, 'bodyMetric')).toEqual([]);
});

test('keeps a later edit when an untouched copy of the row is saved', () => {
  const log = createTestLog();
  const entry = buildFoodEntry({ kcal: 240 });
  commitChanges(log, [draftCreate('foodEntry', { ...entry, kcal: 300 })]);

  commitChanges(log, [draftSave('foodEntry', entry, entry)]);

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 300 }]);
});
