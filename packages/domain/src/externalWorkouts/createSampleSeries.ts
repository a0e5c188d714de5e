import { sortBy } from 'es-toolkit';

import { type Instant, MS_PER_SECOND } from '../dates';
import { createRoutePoints, downsampleSeries } from '../routes';
import { type HeartRateSample, MAX_BPM, type RoutePoint, type WorkoutSamples } from '../workouts';
import type {
  HeartRateReading,
  LocationReading,
  WorkoutPause,
  WorkoutReadings,
} from './externalWorkout';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

export type SampleSeries = Pick<WorkoutSamples, 'route' | 'heartRates'>;

/** The time between two pauses. */
interface ActiveInterval {
  startMs: number;
  endMs: number;
  /** The active time before `startMs`. */
  offsetMs: number;
}

function listActiveIntervals(startMs: number, pauses: WorkoutPause[]): ActiveInterval[] {
  const intervals: ActiveInterval[] = [];
  let current = { startMs, offsetMs: 0 };
  for (const pause of sortBy(pauses, ['startMs'])) {
    const endMs = Math.max(pause.startMs, current.startMs);
    intervals.push({ ...current, endMs });
    const offsetMs = current.offsetMs + endMs - current.startMs;
    current = { startMs: Math.max(pause.endMs, endMs), offsetMs };
  }
  return [...intervals, { ...current, endMs: Infinity }];
}

function selectReadings<Reading extends { timeMs: number }>(
  readings: Reading[],
  { startMs, endMs }: ActiveInterval,
): Reading[] {
  return readings
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

function getOffsetSec(timeMs: number, interval: ActiveInterval): number {
  return (interval.offsetMs + timeMs - interval.startMs) / MS_PER_SECOND;
}

function createHeartRates(
  readings: HeartRateReading[],
  intervals: ActiveInterval[],
): HeartRateSample[] {
  const validReadings = readings.filter(({ bpm }) => bpm >= 1 && bpm <= MAX_BPM);
  return intervals.flatMap((interval) =>
    selectReadings(validReadings, interval).map(({ timeMs, bpm }) => ({
      offsetSec: getOffsetSec(timeMs, interval),
      bpm: Math.round(bpm),
    })),
  );
}

function isValidCoordinate({ latitude, longitude }: LocationReading): boolean {
  return Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= MAX_LONGITUDE;
}

function createRoute(readings: LocationReading[], intervals: ActiveInterval[]): RoutePoint[] {
  const validReadings = readings.filter(isValidCoordinate);
  let route: RoutePoint[] = [];
  for (const interval of intervals) {
    const fixes = selectReadings(validReadings, interval).map((reading) => ({
      offsetSec: getOffsetSec(reading.timeMs, interval),
      latitude: reading.latitude,
      longitude: reading.longitude,
      accuracyM: reading.accuracyM,
    }));
    route = route.concat(createRoutePoints(route.at(-1) ?? null, fixes, { isAfterPause: true }));
  }
  return route;
}

/** Drops the readings that are invalid, precede `startedAt` or fall in a pause. */
export function createSampleSeries(readings: WorkoutReadings, startedAt: Instant): SampleSeries {
  const intervals = listActiveIntervals(Date.parse(startedAt), readings.pauses);
  return {
    route: downsampleSeries(createRoute(readings.locations, intervals)),
    heartRates: downsampleSeries(createHeartRates(readings.heartRates, intervals)),
  };
}
