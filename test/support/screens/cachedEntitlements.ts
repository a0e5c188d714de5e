import { writeCachedEntitlements } from '@workout-meal-log/mobile/src/features/subscriptions/entitlementsCache';
import type { KeyValueStore } from '@workout-meal-log/mobile/src/services/CoreServices';

import { buildEntitlements, type EntitlementOptions } from '../../builders/entitlements';
import { createTestServices } from '../testServices';
import { TEST_SESSION } from './renderApp';

/** For `renderApp({ keyValueStore: createEntitlementsCache({ tier: 'coach' }) })`. */
export function createEntitlementsCache(options: EntitlementOptions): KeyValueStore {
  const { keyValueStore } = createTestServices();
  writeCachedEntitlements(keyValueStore, TEST_SESSION.userId, buildEntitlements(options));
  return keyValueStore;
}
