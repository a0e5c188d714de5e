import { type GarminStatus, garminStatusSchema } from '@workout-meal-log/domain/garmin';

import type { KeyValueStore } from '../../services/CoreServices';

const UNLINKED_STATUS: GarminStatus = { isConfigured: true, link: null };

function getCacheKey(userId: string): string {
  return `${userId}/garminStatus`;
}

export function readCachedStatus(store: KeyValueStore, userId: string): GarminStatus {
  const json = store.getItem(getCacheKey(userId));
  if (json === null) return UNLINKED_STATUS;
  // Another version of the app may have cached a different shape.
  return garminStatusSchema.safeParse(JSON.parse(json)).data ?? UNLINKED_STATUS;
}

export function writeCachedStatus(
  store: KeyValueStore,
  userId: string,
  status: GarminStatus,
): void {
  store.setItem(getCacheKey(userId), JSON.stringify(status));
}

/** Whether Garmin delivers the user's activities to the server, as the server last reported. */
export function isGarminLinked(store: KeyValueStore, userId: string): boolean {
  const { link } = readCachedStatus(store, userId);
  if (link === null || link.error === 'authorizationExpired') return false;
  return !link.missingPermissions.includes('ACTIVITY_EXPORT');
}
