import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { NewRecord } from '@workout-meal-log/domain/records';
import { expect, test } from 'vitest';

import { createQuantityFormatter } from '../../formatting/quantityFormatter';
import { describeRecordCategory, describeRecordGain } from './describeRecord';

const { getExercise } = createExerciseCatalog([]);
const formatter = createQuantityFormatter('en-GB', 'metric');

const liftRecord: NewRecord = {
  metric: 'heaviest',
  exerciseId: 'bench-press',
  workoutType: null,
  segmentM: null,
  value: 82.5,
  previousValue: 80,
  workoutId: 'workout',
  date: '2026-06-10',
  achievedAt: '2026-06-10T06:00:00.000Z',
};
const runRecord: NewRecord = {
  ...liftRecord,
  metric: 'fastest',
  exerciseId: null,
  workoutType: 'run',
};

test.each([
  { record: liftRecord, expectedText: 'Heaviest bench press' },
  { record: { ...liftRecord, exerciseId: 'arnold-press' }, expectedText: 'Heaviest Arnold press' },
  { record: { ...runRecord, segmentM: 5000 }, expectedText: 'Fastest 5\u00A0km run' },
  { record: { ...runRecord, segmentM: 21_097.5 }, expectedText: 'Fastest half marathon' },
])('names the record $expectedText', ({ record, expectedText }) => {
  expect(describeRecordCategory(record, getExercise)).toBe(expectedText);
});

test('states how much heavier a lift was', () => {
  expect(describeRecordGain(liftRecord, formatter)).toBe('up 2.5\u00A0kg');
});

test('states how much faster a run was', () => {
  const record = { ...runRecord, value: 1540, previousValue: 1615 };

  expect(describeRecordGain(record, formatter)).toBe('1:15 faster');
});
