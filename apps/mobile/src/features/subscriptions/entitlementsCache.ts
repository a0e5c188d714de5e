import {
  type EntitlementsResponse,
  entitlementsResponseSchema,
} from '@workout-meal-log/domain/api';

import type { KeyValueStore } from '../../services/CoreServices';

export const ENTITLEMENTS_QUERY_KEY = ['entitlements'];

const NEW_ACCOUNT_ENTITLEMENTS: EntitlementsResponse = {
  tier: 'free',
  trialMessagesUsed: 0,
  subscription: null,
};

function getCacheKey(userId: string): string {
  return `${userId}/entitlements`;
}

export function readCachedEntitlements(store: KeyValueStore, userId: string): EntitlementsResponse {
  const json = store.getItem(getCacheKey(userId));
  if (json === null) return NEW_ACCOUNT_ENTITLEMENTS;
  // Another version of the app may have cached a different shape.
  return entitlementsResponseSchema.safeParse(JSON.parse(json)).data ?? NEW_ACCOUNT_ENTITLEMENTS;
}

export function writeCachedEntitlements(
  store: KeyValueStore,
  userId: string,
  entitlements: EntitlementsResponse,
): void {
  store.setItem(getCacheKey(userId), JSON.stringify(entitlements));
}
