import type { GarminLink, GarminStatus } from '@workout-meal-log/domain/garmin';

export const UNLINKED_STATUS: GarminStatus = { isConfigured: true, link: null };

export function buildLinkedStatus(overrides: Partial<GarminLink> = {}): GarminStatus {
  return {
    isConfigured: true,
    link: {
      consents: { allowsSendingWorkouts: true, allowsAiAccess: false },
      missingPermissions: [],
      deviceName: 'Garmin Forerunner 265',
      lastSyncedAt: '2026-06-10T09:58:00.000Z',
      scheduledWorkoutCount: 12,
      error: null,
      ...overrides,
    },
  };
}
