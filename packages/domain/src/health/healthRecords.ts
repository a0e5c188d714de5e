import type { BodyMetric } from '../body';
import { type Instant, toLocalDateTime } from '../dates';
import type { ExternalWorkout } from '../externalWorkouts';
import { deriveId } from '../fields';
import { downsampleSeries } from '../routes';
import type { SleepInterval } from '../sleep';

// Bounds the time for which one route blocks the phone. A 4-hour run keeps a location every 4 s.
const MAX_LOCATION_COUNT = 3600;

/** What every record of a health store has. */
export interface HealthRecord {
  /** The store's id of the record. */
  externalId: string;
  /** The bundle id or package name of the app that wrote the record. */
  sourceId: string;
  sourceName: string;
  /** The id that the writing app gave the record. */
  syncIdentifier: string | null;
  /** An IANA name or a fixed offset such as `UTC+02:00`, when the record states one. */
  timeZone: string | null;
}

export interface HealthSleep extends HealthRecord {
  /** Excludes time in bed, so it may be empty. */
  intervals: SleepInterval[];
}

export interface HealthWeighIn extends HealthRecord {
  measuredAt: Instant;
  weightKg: number;
}

/** Identifies a workout. Its totals and series are costly to read, so they are read separately. */
export interface HealthWorkoutReference {
  externalId: string;
  startedAt: Instant;
}

export interface HealthWorkout
  extends HealthRecord, Omit<ExternalWorkout, 'date' | 'source' | 'sourceName'> {
  /** Whether the store has a route that it withholds until the user agrees. */
  needsRouteConsent: boolean;
}

export function getHealthWeighInId(externalId: string): string {
  return deriveId('bodyMetric', 'health', externalId);
}

export function toBodyMetric(weighIn: HealthWeighIn, deviceTimeZone: string): BodyMetric {
  const { externalId, measuredAt, weightKg, timeZone } = weighIn;
  return {
    id: getHealthWeighInId(externalId),
    date: toLocalDateTime(measuredAt, timeZone ?? deviceTimeZone).date,
    measuredAt,
    weightKg,
    waistCm: null,
    bodyFatPct: null,
    source: 'health',
  };
}

export function toExternalWorkout(workout: HealthWorkout, deviceTimeZone: string): ExternalWorkout {
  const { date } = toLocalDateTime(workout.startedAt, workout.timeZone ?? deviceTimeZone);
  const locations = downsampleSeries(workout.locations, MAX_LOCATION_COUNT);
  return { ...workout, date, locations, source: 'health' };
}
