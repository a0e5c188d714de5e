import { deriveId } from '../fields';
import type { RouteFix } from '../routes';
import type { Workout } from '../workouts';

export interface HeartRateReading {
  /** Milliseconds since the epoch. */
  timeMs: number;
  bpm: number;
}

export interface LocationReading extends Omit<RouteFix, 'offsetSec'> {
  /** Milliseconds since the epoch. */
  timeMs: number;
}

export interface WorkoutPause {
  startMs: number;
  endMs: number;
}

/** What a device measured, unfiltered and in any order. */
export interface WorkoutReadings {
  heartRates: HeartRateReading[];
  locations: LocationReading[];
  /** Must not overlap each other. */
  pauses: WorkoutPause[];
}

/** A workout that another device or app recorded. */
export interface ExternalWorkout
  extends Omit<Workout, 'id' | 'plannedId' | 'notes' | 'sets'>, WorkoutReadings {
  /** Unique within `source`. */
  externalId: string;
}

/** Returns the same id on every device and on every delivery of the workout. */
export function getExternalWorkoutId({
  source,
  externalId,
}: Pick<ExternalWorkout, 'source' | 'externalId'>): string {
  return deriveId('workout', source, externalId);
}

/** Whether a workout, or its samples, came from the health store or Garmin. */
export function isRecording({ source }: Pick<Workout, 'source'>): boolean {
  return source === 'health' || source === 'garmin';
}

export function isLoggedInApp({ source }: Pick<Workout, 'source'>): boolean {
  return source === 'app' || source === 'watch' || source === 'assistant';
}
