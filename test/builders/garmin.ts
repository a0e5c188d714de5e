import { randomUUID } from 'node:crypto';

import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { garminLinks } from '@workout-meal-log/server/src/database/tables/garmin';
import type {
  GarminActivity,
  GarminSample,
} from '@workout-meal-log/server/src/features/garmin/activities/garminActivity';
import { range } from 'es-toolkit';

const START_SEC = Date.parse('2026-06-10T06:00:00.000Z') / MS_PER_SECOND;

type GarminLinkRow = typeof garminLinks.$inferInsert;

/** A row of `garminLinks` whose tokens are unusable, for tests that only need the consents. */
export function buildGarminLinkRow(
  overrides: Partial<GarminLinkRow> & { userId: string },
): GarminLinkRow {
  return {
    garminUserId: randomUUID(),
    encryptedTokens: '',
    tokensIssuedAt: '2026-06-10T06:00:00.000Z',
    accessTokenExpiresAt: '2026-06-11T06:00:00.000Z',
    permissions: ['ACTIVITY_EXPORT', 'WORKOUT_IMPORT'],
    allowsSendingWorkouts: false,
    allowsAiAccess: false,
    ...overrides,
  };
}

/** A 5 km run at 06:00 UTC on 10 June 2026. */
export function buildGarminSummary(
  overrides: Partial<GarminActivity['summary']> = {},
): GarminActivity['summary'] {
  return {
    activityId: 19_480_958_402,
    activityType: 'RUNNING',
    activityName: 'Berlin Running',
    startTimeInSeconds: START_SEC,
    startTimeOffsetInSeconds: 7200,
    durationInSeconds: 1800,
    distanceInMeters: 5000,
    activeKilocalories: 390,
    deviceName: 'Forerunner 265',
    ...overrides,
  };
}

/** One sample a second from the start of that run, heading north at about 5.6 m/s. */
export function buildGarminSamples(sampleCount: number): GarminSample[] {
  return range(sampleCount).map((offsetSec) => ({
    startTimeInSeconds: START_SEC + offsetSec,
    timerDurationInSeconds: offsetSec,
    heartRate: 140 + (offsetSec % 20),
    latitudeInDegree: 52.5 + offsetSec * 0.00005,
    longitudeInDegree: 13.4,
  }));
}
