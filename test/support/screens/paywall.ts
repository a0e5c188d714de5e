import { createFakePurchaseServices } from '@workout-meal-log/dev/fakePurchase/createFakePurchaseServices';
import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';
import type { SubscriptionStore } from '@workout-meal-log/mobile/src/services/PurchaseServices';

import { buildEntitlements, type EntitlementOptions } from '../../builders/entitlements';
import { createEntitlementsCache } from './cachedEntitlements';
import { createStubFetch } from './createStubFetch';
import { pressButton } from './interactions';
import { openRoute, renderApp } from './renderApp';

interface SubscriptionRenderOptions {
  entitlements?: EntitlementOptions;
  /** Replaces single methods of the fake store. */
  store?: Partial<SubscriptionStore>;
  /** By default the server is unreachable. */
  fetch?: CoreServices['fetch'];
}

export function stubVerifiedReceipt(entitlements: EntitlementOptions): CoreServices['fetch'] {
  return createStubFetch({
    'POST /api/entitlements/receipts': { body: buildEntitlements(entitlements) },
  });
}

export function stubRejectedReceipt(): CoreServices['fetch'] {
  const body = { code: 'purchaseRejected', message: '' };
  return createStubFetch({ 'POST /api/entitlements/receipts': { status: 422, body } });
}

export async function renderTierCard({
  entitlements = {},
  store,
  fetch = createStubFetch({}),
}: SubscriptionRenderOptions = {}) {
  const keyValueStore = createEntitlementsCache(entitlements);
  const fakeStore = createFakePurchaseServices({ keyValueStore }).subscriptionStore;
  const services = { subscriptionStore: { ...fakeStore, ...store } };
  const app = await renderApp({ keyValueStore, fetch, services });
  await openRoute('Profile');
  return app;
}

export async function renderPaywall(options?: SubscriptionRenderOptions) {
  const app = await renderTierCard(options);
  await pressButton(/^(See plans|Manage)$/);
  return app;
}
