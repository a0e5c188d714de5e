import { MS_PER_SECOND, toLocalDateTime } from '@workout-meal-log/domain/dates';
import type {
  ExternalWorkout,
  HeartRateReading,
  LocationReading,
  WorkoutPause,
} from '@workout-meal-log/domain/externalWorkouts';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { capitalize, isNil, lowerCase } from 'es-toolkit';

import type { GarminActivity, GarminSample } from './garminActivity';

// The clock and the timer are each rounded to whole seconds.
const MIN_PAUSE_SEC = 3;

/** Garmin has over a hundred types, such as `TRAIL_RUNNING`, `ULTRA_RUN` and `VIRTUAL_RIDE`. */
const TYPE_PATTERNS: [RegExp, WorkoutType][] = [
  [/\b(run|running)\b/, 'run'],
  [/\b(cycling|biking|bike|ride|cyclocross|bmx)\b/, 'ride'],
  [/\bstrength\b/, 'strength'],
  [/\byoga\b/, 'yoga'],
];

function getWorkoutType(activityType: string): WorkoutType {
  const words = lowerCase(activityType);
  return TYPE_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? 'other';
}

/** Garmin requires `Garmin <model>`, or `Garmin` alone when the model is not known. */
function getAttribution(deviceName: string): string {
  const model = deviceName.replace(/^(garmin|unknown)\b/i, '').trim();
  return `Garmin ${model}`.trim();
}

function convertHeartRate({ startTimeInSeconds, heartRate }: GarminSample): HeartRateReading[] {
  return isNil(heartRate) ? [] : [{ timeMs: startTimeInSeconds * MS_PER_SECOND, bpm: heartRate }];
}

function convertLocation(sample: GarminSample): LocationReading[] {
  const { latitudeInDegree: latitude, longitudeInDegree: longitude } = sample;
  if (isNil(latitude) || isNil(longitude)) return [];
  return [
    { timeMs: sample.startTimeInSeconds * MS_PER_SECOND, latitude, longitude, accuracyM: null },
  ];
}

/** A pause shows as two samples between which the clock advanced further than the timer. */
function findPause(previous: GarminSample | undefined, sample: GarminSample): WorkoutPause[] {
  if (isNil(previous?.timerDurationInSeconds) || isNil(sample.timerDurationInSeconds)) return [];

  const activeSec = Math.max(0, sample.timerDurationInSeconds - previous.timerDurationInSeconds);
  const startSec = previous.startTimeInSeconds + activeSec;
  if (sample.startTimeInSeconds - startSec < MIN_PAUSE_SEC) return [];
  return [{ startMs: startSec * MS_PER_SECOND, endMs: sample.startTimeInSeconds * MS_PER_SECOND }];
}

function formatEpochSec(epochSec: number): string {
  return new Date(epochSec * MS_PER_SECOND).toISOString();
}

export function convertActivity(activity: GarminActivity): ExternalWorkout {
  const { summary } = activity;
  const samples = activity.samples ?? [];
  const wallClockSec = summary.startTimeInSeconds + summary.startTimeOffsetInSeconds;
  return {
    externalId: String(summary.activityId),
    source: 'garmin',
    sourceName: getAttribution(summary.deviceName ?? ''),
    type: getWorkoutType(summary.activityType),
    title: summary.activityName || capitalize(lowerCase(summary.activityType)),
    date: toLocalDateTime(formatEpochSec(wallClockSec), 'UTC').date,
    startedAt: formatEpochSec(summary.startTimeInSeconds),
    durationSec: summary.durationInSeconds,
    // Garmin reports 0 for an activity that has no distance.
    distanceM: summary.distanceInMeters || null,
    kcal: summary.activeKilocalories ?? null,
    heartRates: samples.flatMap(convertHeartRate),
    locations: samples.flatMap(convertLocation),
    pauses: samples.flatMap((sample, index) => findPause(samples[index - 1], sample)),
  };
}
