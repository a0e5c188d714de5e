import { randomUUID } from 'node:crypto';

import type { garminLinks } from '@workout-meal-log/server/src/database/tables/garmin';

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
