import type { EntitlementsResponse, Subscription } from '@workout-meal-log/domain/api';
import { writeCachedEntitlements } from '@workout-meal-log/mobile/src/features/subscriptions/entitlementsCache';
import type { KeyValueStore } from '@workout-meal-log/mobile/src/services/CoreServices';

import { createTestServices } from '../testServices';
import { TEST_SESSION } from './renderApp';

interface EntitlementOptions extends Partial<Omit<EntitlementsResponse, 'subscription'>> {
  subscription?: Partial<Subscription>;
}

export function buildEntitlements({
  tier = 'free',
  trialMessagesUsed = 0,
  subscription: overrides,
}: EntitlementOptions): EntitlementsResponse {
  if (tier === 'free') return { tier, trialMessagesUsed, subscription: null };
  const subscription: Subscription = {
    store: 'apple',
    tier,
    status: 'active',
    expiresAt: '2026-07-01T10:00:00.000Z',
    renewalTier: tier,
    ...overrides,
  };
  return { tier, trialMessagesUsed, subscription };
}

/** For `renderApp({ keyValueStore: createEntitlementsCache({ tier: 'coach' }) })`. */
export function createEntitlementsCache(options: EntitlementOptions): KeyValueStore {
  const { keyValueStore } = createTestServices();
  writeCachedEntitlements(keyValueStore, TEST_SESSION.userId, buildEntitlements(options));
  return keyValueStore;
}
