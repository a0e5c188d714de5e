import {
  type FilterForSamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  WorkoutEventType,
  type WorkoutProxyTyped,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import type {
  HeartRateReading,
  LocationReading,
  WorkoutPause,
} from '@workout-meal-log/domain/externalWorkouts';
import type {
  HealthRecord,
  HealthWorkout,
  HealthWorkoutReference,
} from '@workout-meal-log/domain/health';

import type { HealthChangePage } from '../../../services/HealthServices';
import { toActivity } from './activityTypes';
import { PAGE_QUERY, toChangePage, toHealthRecord } from './changePages';

const NO_LIMIT = 0;

export async function readWorkoutChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthRecord & HealthWorkoutReference>> {
  const response = await queryWorkoutSamplesWithAnchor({
    ...PAGE_QUERY,
    anchor: cursor ?? undefined,
  });
  const records = response.workouts.map((proxy) => {
    const workout = proxy.toJSON();
    proxy.dispose();
    return { ...toHealthRecord(workout), startedAt: workout.startDate.toISOString() };
  });
  return toChangePage(records, response);
}

async function queryHeartRates(filter: FilterForSamples): Promise<HeartRateReading[]> {
  const samples = await queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
    filter,
    limit: NO_LIMIT,
    unit: 'count/min',
  });
  return samples.map(({ startDate, quantity }) => ({ timeMs: startDate.getTime(), bpm: quantity }));
}

/** Many apps save heart rate without linking it to their workout. */
async function readHeartRates(workout: WorkoutProxyTyped): Promise<HeartRateReading[]> {
  const linkedReadings = await queryHeartRates({ workout });
  if (linkedReadings.length > 0) return linkedReadings;
  return queryHeartRates({ date: { startDate: workout.startDate, endDate: workout.endDate } });
}

async function readLocations(workout: WorkoutProxyTyped): Promise<LocationReading[]> {
  const routes = await workout.getWorkoutRoutes();
  return routes
    .flatMap(({ locations }) => locations)
    .map(({ date, latitude, longitude, horizontalAccuracy }) => ({
      timeMs: date.getTime(),
      latitude,
      longitude,
      accuracyM: horizontalAccuracy,
    }));
}

function listPauses({ events = [], endDate }: WorkoutSampleTyped): WorkoutPause[] {
  const resumes = events.filter(({ type }) => type === WorkoutEventType.resume);
  return events
    .filter(({ type }) => type === WorkoutEventType.pause)
    .map((pause) => {
      const resume = resumes.find(({ startDate }) => startDate >= pause.startDate);
      return {
        startMs: pause.startDate.getTime(),
        endMs: (resume?.startDate ?? endDate).getTime(),
      };
    });
}

export async function readWorkout({
  externalId,
}: HealthWorkoutReference): Promise<HealthWorkout | null> {
  const [proxy] = await queryWorkoutSamples({ filter: { uuid: externalId }, limit: 1 });
  if (!proxy) return null;

  try {
    const workout = proxy.toJSON();
    return {
      ...toHealthRecord(workout),
      ...toActivity(workout.workoutActivityType),
      startedAt: workout.startDate.toISOString(),
      // The library always gives these three in seconds, metres and kilocalories.
      durationSec: workout.duration.quantity,
      distanceM: workout.totalDistance?.quantity ?? null,
      kcal: workout.totalEnergyBurned?.quantity ?? null,
      pauses: listPauses(workout),
      heartRates: await readHeartRates(proxy),
      locations: await readLocations(proxy),
      needsRouteConsent: false,
    };
  } finally {
    proxy.dispose();
  }
}
