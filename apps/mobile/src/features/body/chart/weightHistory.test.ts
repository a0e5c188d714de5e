import { listDates } from '@workout-meal-log/domain/dates';
import { draftWeighIns } from '@workout-meal-log/test/builders/body';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { readTrendSegments } from './weightHistory';

const THREE_YEARS = { firstDate: '2023-06-10', lastDate: '2026-06-10' };

function createDatabase(weightsKgByDate: Record<string, number>) {
  const log = createTestLog();
  commitChanges(log, draftWeighIns(weightsKgByDate));
  return log.database;
}

test('continues the trend from the weigh-ins before the range', () => {
  const database = createDatabase({ '2026-06-08': 80, '2026-06-09': 82 });

  const segments = readTrendSegments(database, { firstDate: '2026-06-09', lastDate: '2026-06-10' });

  expect(segments).toEqual([[{ date: '2026-06-09', weightKg: 82, trendKg: 80.2 }]]);
});

test('starts a new segment after more than 28 days without a weigh-in', () => {
  const database = createDatabase({ '2026-04-01': 90, '2026-06-09': 80 });

  expect(readTrendSegments(database, THREE_YEARS)).toMatchObject([
    [{ trendKg: 90 }],
    [{ trendKg: 80 }],
  ]);
});

test('downsamples a long history and keeps its last weigh-in', () => {
  const database = createDatabase(
    Object.fromEntries(listDates(THREE_YEARS).map((date) => [date, 80])),
  );

  const points = readTrendSegments(database, THREE_YEARS).flat();

  expect(points).toHaveLength(370);
  expect(points.at(-1)?.date).toBe('2026-06-10');
});
