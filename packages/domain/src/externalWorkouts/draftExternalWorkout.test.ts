import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createWorkoutRow, draftExternalWorkout, type NearbyLog } from './draftExternalWorkout';
import type { ExternalWorkout } from './externalWorkout';

const STARTED_AT = '2026-06-10T06:00:00.000Z';
const START_MS = Date.parse(STARTED_AT);
const HEART_RATES = [{ offsetSec: 0, bpm: 140 }];
const PHONE_ROUTE = [{ offsetSec: 0, latitude: 48, longitude: 11, distanceM: 0 }];

const RUN: ExternalWorkout = {
  externalId: 'A',
  source: 'health',
  sourceName: 'Apple Watch',
  type: 'run',
  title: 'Run',
  date: '2026-06-10',
  startedAt: STARTED_AT,
  durationSec: 1800,
  distanceM: 5000,
  kcal: 390,
  heartRates: [{ timeMs: START_MS, bpm: 140 }],
  locations: [
    { timeMs: START_MS, latitude: 52.5, longitude: 13.4, accuracyM: 5 },
    { timeMs: START_MS + 30_000, latitude: 52.501, longitude: 13.4, accuracyM: 5 },
  ],
  pauses: [],
};
const storedRun = createWorkoutRow(RUN);
const appRun = buildWorkout({ type: 'run', startedAt: STARTED_AT });

function draftRun(log: Partial<NearbyLog>, overrides: Partial<ExternalWorkout> = {}) {
  const emptyLog = { workouts: [], plannedWorkouts: [], samples: [], hasHistory: false };
  return draftExternalWorkout({ ...RUN, ...overrides }, { ...emptyLog, ...log });
}

test('creates a workout with its samples and completes its plan', () => {
  const plan = buildPlannedWorkout({ type: 'run' });

  expect(draftRun({ plannedWorkouts: [plan] })).toMatchObject([
    { entity: 'workout', after: { id: storedRun.id, plannedId: plan.id } },
    { entity: 'plannedWorkout', after: { status: 'done' } },
    { entity: 'workoutSamples', after: { id: storedRun.id, heartRates: HEART_RATES } },
  ]);
});

test('creates no samples without readings', () => {
  expect(draftRun({}, { heartRates: [], locations: [] })).toMatchObject([{ entity: 'workout' }]);
});

test('drops an invalid value instead of the workout', () => {
  expect(createWorkoutRow({ ...RUN, title: '', kcal: -1 })).toMatchObject({
    title: 'Workout',
    kcal: null,
  });
});

test('drafts nothing for a repeated delivery', () => {
  const samples = [buildWorkoutSamples({ id: storedRun.id, heartRates: HEART_RATES })];

  expect(draftRun({ workouts: [storedRun], samples }, { locations: [] })).toEqual([]);
});

test('adds a route that arrives later', () => {
  const samples = [buildWorkoutSamples({ id: storedRun.id, heartRates: HEART_RATES })];

  expect(draftRun({ workouts: [storedRun], samples }, { heartRates: [] })).toMatchObject([
    {
      operation: 'update',
      after: { heartRates: HEART_RATES, route: [{ offsetSec: 0 }, { offsetSec: 30 }] },
    },
  ]);
});

test('neither restores a deleted workout nor completes its plan', () => {
  expect(
    draftRun({ plannedWorkouts: [buildPlannedWorkout({ type: 'run' })], hasHistory: true }),
  ).toEqual([]);
});

test('adds heart rates to a workout from the app, and keeps its route', () => {
  const samples = [buildWorkoutSamples({ id: appRun.id, route: PHONE_ROUTE })];

  expect(draftRun({ workouts: [appRun], samples })).toMatchObject([
    {
      after: {
        id: appRun.id,
        route: PHONE_ROUTE,
        heartRates: HEART_RATES,
        sourceName: 'Apple Watch',
      },
    },
  ]);
});

test('keeps samples marked as Garmin’s when another source adds to them', () => {
  const samples = [
    buildWorkoutSamples({ id: appRun.id, heartRates: HEART_RATES, source: 'garmin' }),
  ];

  expect(draftRun({ workouts: [appRun], samples })).toMatchObject([
    { after: { source: 'garmin' } },
  ]);
});
