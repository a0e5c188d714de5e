import { importCsv, undoBatch } from '@workout-meal-log/test/support/importLog';
import { createTestLog, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { readBatchReferences } from './changeLog';
import { redoInSlices } from './undoInSlices';

const SUMMARY_CSV = `Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed
2026-02-10,640,80,20,35,true`;
const FOOD_LOG_CSV = `Day,Group,Food Name,Amount,Energy (kcal)
2026-02-10,Dinner,Paella,1 plate,640`;

test.each([
  ['before', SUMMARY_CSV, FOOD_LOG_CSV],
  ['after', FOOD_LOG_CSV, SUMMARY_CSV],
])(
  'counts a day once when its summary is imported %s its foods',
  async (_, firstCsv, secondCsv) => {
    const log = createTestLog();
    await importCsv(log, firstCsv);

    await importCsv(log, secondCsv);

    expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Paella' }]);
  },
);

test('restores a replaced day total when the food log is undone', async () => {
  const log = createTestLog();
  await importCsv(log, SUMMARY_CSV);
  const batchId = await importCsv(log, FOOD_LOG_CSV);

  await undoBatch(log, batchId);

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ portionLabel: 'Day total', kcal: 640 }]);
});

test('replaces a day total again when the food log is redone', async () => {
  const log = createTestLog();
  await importCsv(log, SUMMARY_CSV);
  const batchId = await importCsv(log, FOOD_LOG_CSV);
  await undoBatch(log, batchId);

  await redoInSlices(log, readBatchReferences(log.database, batchId));

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Paella' }]);
});
