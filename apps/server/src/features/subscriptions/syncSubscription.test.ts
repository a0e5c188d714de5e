import { buildFakeSubscription } from '@workout-meal-log/dev/server/createFakeStoreServices';
import { test } from '@workout-meal-log/test/support/serverTest';
import { afterEach, expect, vi } from 'vitest';

import type { ServerServices } from '../../services/ServerServices';
import type { StoreVerifier } from '../../services/StoreServices';
import { syncSubscription } from './syncSubscription';

async function syncWithStore(
  services: ServerServices,
  fetchSubscription: StoreVerifier['fetchSubscription'],
): Promise<void> {
  const apple = { fetchSubscription, verifyNotification: async () => null };
  const storeVerifiers = { apple, google: null };
  await syncSubscription(
    { ...services, storeVerifiers },
    { store: 'apple', purchaseToken: 'token' },
    null,
  );
}

afterEach(() => {
  vi.useRealTimers();
});

test('keeps a refund that was stored while an earlier request was in flight', async ({
  server,
  user,
}) => {
  const { userId } = user.session;
  const subscription = buildFakeSubscription({
    userId,
    tier: 'coach',
    status: 'active',
    renewalTier: 'coach',
  });
  vi.setSystemTime('2026-06-10T10:00:00Z');

  await syncWithStore(server.services, async () => {
    vi.setSystemTime('2026-06-10T10:00:01Z');
    await syncWithStore(server.services, async () => ({ ...subscription, status: 'inactive' }));
    return subscription;
  });

  expect(await server.services.entitlements.getTier(userId)).toBe('free');
});
