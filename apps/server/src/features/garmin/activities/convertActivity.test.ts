import { buildGarminSummary } from '@workout-meal-log/test/builders/garmin';
import { expect, test } from 'vitest';

import { convertActivity } from './convertActivity';

test.for([
  ['TRAIL_RUNNING', 'run'],
  ['ULTRA_RUN', 'run'],
  ['ROAD_BIKING', 'ride'],
  ['VIRTUAL_RIDE', 'ride'],
  ['STRENGTH_TRAINING', 'strength'],
  ['YOGA', 'yoga'],
  ['MOTORCYCLING', 'other'],
  ['LAP_SWIMMING', 'other'],
] as const)('logs %s as %s', ([activityType, expectedType]) => {
  expect(convertActivity({ summary: buildGarminSummary({ activityType }) }).type).toBe(
    expectedType,
  );
});

test.for([
  ['Forerunner 265', 'Garmin Forerunner 265'],
  ['Garmin Forerunner 265', 'Garmin Forerunner 265'],
  ['unknown', 'Garmin'],
  [null, 'Garmin'],
] as const)('attributes the device %s as %s', ([deviceName, expectedName]) => {
  expect(convertActivity({ summary: buildGarminSummary({ deviceName }) }).sourceName).toBe(
    expectedName,
  );
});

test('dates an activity where it took place', () => {
  const summary = buildGarminSummary({ startTimeOffsetInSeconds: -7 * 3600 });

  expect(convertActivity({ summary })).toMatchObject({
    startedAt: '2026-06-10T06:00:00.000Z',
    date: '2026-06-09',
  });
});

test('titles an unnamed activity by its type', () => {
  const summary = buildGarminSummary({ activityName: null, activityType: 'TRAIL_RUNNING' });

  expect(convertActivity({ summary }).title).toBe('Trail running');
});

test('finds a pause where the clock ran and the timer did not', () => {
  const samples = [
    { startTimeInSeconds: 1000, timerDurationInSeconds: 0 },
    { startTimeInSeconds: 1010, timerDurationInSeconds: 10 },
    { startTimeInSeconds: 1075, timerDurationInSeconds: 15 },
  ];

  expect(convertActivity({ summary: buildGarminSummary(), samples }).pauses).toEqual([
    { startMs: 1_015_000, endMs: 1_075_000 },
  ]);
});
