import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../exercises';
import type { Workout } from '../workouts';
import { compareWorkouts, type SessionRecord } from './compareWorkouts';

const CONTEXT = { ...createExerciseCatalog([]), units: 'metric' } as const;

function buildSession(workout: Partial<Workout>): SessionRecord {
  return { workout: buildWorkout(workout), heartRates: [], nights: [] };
}

const EARLIER_RUN = buildSession({ date: '2026-10-05', distanceM: 5000, durationSec: 1615 });
const LATER_RUN = buildSession({ date: '2026-10-12', distanceM: 5020, durationSec: 1540 });

test('compares the time of one distance', () => {
  expect(compareWorkouts(EARLIER_RUN, LATER_RUN, CONTEXT).headline).toBe('75 seconds faster');
});

test('orders the sessions by date, not by argument', () => {
  expect(compareWorkouts(LATER_RUN, EARLIER_RUN, CONTEXT).headline).toBe('75 seconds faster');
});

test('compares the pace of different distances in the user’s unit', () => {
  const longRun = buildSession({ date: '2026-10-12', distanceM: 10_000, durationSec: 3330 });

  const { headline } = compareWorkouts(EARLIER_RUN, longRun, { ...CONTEXT, units: 'imperial' });

  expect(headline).toBe('16 seconds slower per mi');
});

test('compares the volume of strength workouts', () => {
  const earlier = buildSession({ date: '2026-10-05', sets: [buildSet({ weightKg: 80 })] });
  const later = buildSession({ date: '2026-10-12', sets: [buildSet({ weightKg: 90 })] });

  expect(compareWorkouts(earlier, later, CONTEXT).headline).toBe('50\u00A0kg more lifted');
});

test('compares the nights that ended on the workout dates', () => {
  const nights = [
    buildSleepNight({ date: '2026-10-05', unstagedMin: 352 }),
    buildSleepNight({ date: '2026-10-11', unstagedMin: 100 }),
    buildSleepNight({ date: '2026-10-12', unstagedMin: 468 }),
  ];

  const comparison = compareWorkouts({ ...EARLIER_RUN, nights }, { ...LATER_RUN, nights }, CONTEXT);

  expect(comparison.sleepSummary).toBe('You slept 1\u00A0h 56\u00A0min longer the night before.');
});

test('says when no sleep is logged', () => {
  expect(compareWorkouts(EARLIER_RUN, LATER_RUN, CONTEXT).sleepSummary).toBe(
    'No sleep is logged for either night before.',
  );
});

test('weights the average heart rate by time', () => {
  const heartRates = [
    { offsetSec: 0, bpm: 100 },
    { offsetSec: 8, bpm: 200 },
    { offsetSec: 9, bpm: 200 },
  ];

  expect(compareWorkouts(EARLIER_RUN, { ...LATER_RUN, heartRates }, CONTEXT).later.averageBpm).toBe(
    120,
  );
});
