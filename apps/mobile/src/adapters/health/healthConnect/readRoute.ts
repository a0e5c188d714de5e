import type { LocationReading } from '@workout-meal-log/domain/externalWorkouts';
import type { HealthWorkout } from '@workout-meal-log/domain/health';
import { type RecordResult, requestExerciseRoute } from 'react-native-health-connect';

// The library gives this rejection no code of its own.
const CONSENT_DENIED_MESSAGE = 'Request to access exercise route denied';

type Locations = Awaited<ReturnType<typeof requestExerciseRoute>>;

// When the user allows a single route, only the dialog returns it.
const consentedRoutes = new Map<string, Locations>();

export async function requestRouteConsent(externalId: string): Promise<void> {
  try {
    consentedRoutes.set(externalId, await requestExerciseRoute(externalId));
  } catch (error) {
    if (!(error instanceof Error && error.message === CONSENT_DENIED_MESSAGE)) throw error;
  }
}

function toLocationReading({ time, latitude, longitude }: Locations[number]): LocationReading {
  return { timeMs: Date.parse(time), latitude, longitude, accuracyM: null };
}

export function readRoute(
  externalId: string,
  { exerciseRoute }: RecordResult<'ExerciseSession'>,
): Pick<HealthWorkout, 'locations' | 'needsRouteConsent'> {
  const locations = consentedRoutes.get(externalId) ?? exerciseRoute?.route ?? [];
  // `type` is declared as a numeric enum, but arrives as the name of its member.
  const isWithheld = String(exerciseRoute?.type) === 'CONSENT_REQUIRED';
  return {
    locations: locations.map(toLocationReading),
    needsRouteConsent: isWithheld && locations.length === 0,
  };
}
