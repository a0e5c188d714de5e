import {
  createSleepIntervals,
  createWatchRecord,
} from '@workout-meal-log/dev/fakeHealth/sampleRecords';
import type { HealthSleep, HealthWeighIn, HealthWorkout } from '@workout-meal-log/domain/health';

/** A run of 30 minutes, at 07:00 in Berlin on the date of the test clock. */
export function buildHealthWorkout(overrides: Partial<HealthWorkout> = {}): HealthWorkout {
  return {
    ...createWatchRecord('A'),
    type: 'run',
    title: 'Run',
    startedAt: '2026-06-10T05:00:00.000Z',
    durationSec: 1800,
    distanceM: 5000,
    kcal: 350,
    heartRates: [],
    locations: [],
    pauses: [],
    needsRouteConsent: false,
    ...overrides,
  };
}

/** Readings from one minute into the workout of `buildHealthWorkout`. */
export const HEART_RATE_READING = { timeMs: Date.parse('2026-06-10T05:01Z'), bpm: 140 };
export const LOCATION_READING = {
  timeMs: HEART_RATE_READING.timeMs,
  latitude: 52.5,
  longitude: 13.4,
  accuracyM: 5,
};

/** 420 minutes without stages, in the night before the date of the test clock. */
export function buildHealthSleep(overrides: Partial<HealthSleep> = {}): HealthSleep {
  const intervals = createSleepIntervals('2026-06-09T23:00+02:00', [['unstaged', 420]]);
  return { ...createWatchRecord('A'), intervals, ...overrides };
}

export function buildHealthWeighIn(overrides: Partial<HealthWeighIn> = {}): HealthWeighIn {
  return {
    ...createWatchRecord('A'),
    measuredAt: '2026-06-10T05:00:00.000Z',
    weightKg: 80,
    ...overrides,
  };
}
