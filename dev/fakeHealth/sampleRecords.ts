import { type Instant, MS_PER_MINUTE, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { HealthRecord, HealthSleep, HealthWorkout } from '@workout-meal-log/domain/health';
import type { SleepInterval, SleepStage } from '@workout-meal-log/domain/sleep';

import { createDemoContext } from '../demo/DemoContext';
import { buildHeartRates, buildRoute } from '../demo/workouts/cardioSamples';

const RUN = { distanceM: 5200, durationSec: 1740, kcal: 385 };
const RUN_STEADY_BPM = 146;

export type StageDuration = [stage: SleepStage, durationMin: number];

// 450 minutes asleep and 20 awake.
const NIGHT_STAGES: StageDuration[] = [
  ['light', 40],
  ['deep', 80],
  ['light', 110],
  ['rem', 45],
  ['awake', 20],
  ['light', 120],
  ['rem', 55],
];

export function createWatchRecord(externalId: string): HealthRecord {
  return {
    externalId,
    sourceId: 'com.apple.health',
    sourceName: 'Apple Watch',
    syncIdentifier: null,
    timeZone: null,
  };
}

/** Returns consecutive intervals from `start`. */
export function createSleepIntervals(start: string, stages: StageDuration[]): SleepInterval[] {
  const intervals: SleepInterval[] = [];
  for (const [stage, durationMin] of stages) {
    const startMs = intervals.at(-1)?.endMs ?? Date.parse(start);
    intervals.push({ stage, startMs, endMs: startMs + durationMin * MS_PER_MINUTE });
  }
  return intervals;
}

export function createSampleNight(start: Instant): HealthSleep {
  return {
    ...createWatchRecord(`night-${start}`),
    intervals: createSleepIntervals(start, NIGHT_STAGES),
  };
}

export function createSampleRun(startedAt: Instant): HealthWorkout {
  const context = createDemoContext({ now: startedAt, timeZone: 'UTC' });
  const getTimeMs = (offsetSec: number): number =>
    Date.parse(startedAt) + offsetSec * MS_PER_SECOND;
  return {
    ...createWatchRecord(`run-${startedAt}`),
    ...RUN,
    type: 'run',
    title: 'Outdoor run',
    startedAt,
    heartRates: buildHeartRates(context, RUN.durationSec, RUN_STEADY_BPM).map(
      ({ offsetSec, bpm }) => ({ timeMs: getTimeMs(offsetSec), bpm }),
    ),
    locations: buildRoute(RUN.distanceM, RUN.durationSec).map(
      ({ offsetSec, latitude, longitude }) => ({
        timeMs: getTimeMs(offsetSec),
        latitude,
        longitude,
        accuracyM: null,
      }),
    ),
    pauses: [],
    needsRouteConsent: false,
  };
}
