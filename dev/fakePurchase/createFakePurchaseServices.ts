import type {
  CoreServices,
  KeyValueStore,
} from '@workout-meal-log/mobile/src/services/CoreServices';
import type {
  Offers,
  PurchaseRequest,
  PurchaseResult,
  PurchaseServices,
  StorePurchase,
} from '@workout-meal-log/mobile/src/services/PurchaseServices';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';

import { encodeFakePurchase } from './fakePurchaseToken';
import { STORE_BEHAVIOR_KEY, STORE_BEHAVIORS, type StoreBehavior } from './fakeStoreBehavior';

const LATEST_TOKEN_KEY = 'fakeStore/latestToken';
const UNFINISHED_TOKEN_KEY = 'fakeStore/unfinishedToken';
const MANAGEMENT_URL = 'https://example.com/subscriptions';

function getBehavior(storage: KeyValueStore): StoreBehavior {
  return STORE_BEHAVIORS.find((name) => name === storage.getItem(STORE_BEHAVIOR_KEY)) ?? 'approve';
}

function hasFreeWeek(storage: KeyValueStore): boolean {
  return storage.getItem(LATEST_TOKEN_KEY) === null;
}

function createPurchase(storage: KeyValueStore, purchaseToken: string): StorePurchase {
  return { purchaseToken, finish: async () => storage.removeItem(UNFINISHED_TOKEN_KEY) };
}

function listPaidPurchases(storage: KeyValueStore, tokenKey: string): StorePurchase[] {
  const purchaseToken = storage.getItem(tokenKey);
  if (purchaseToken === null || getBehavior(storage) === 'pending') return [];
  return [createPurchase(storage, purchaseToken)];
}

function getOffers(storage: KeyValueStore): Offers {
  if (getBehavior(storage) === 'unavailable') throw new Error('The fake store is unavailable');
  return {
    connect: { displayPrice: '$3.99', hasFreeWeek: hasFreeWeek(storage) },
    coach: { displayPrice: '$9.99', hasFreeWeek: hasFreeWeek(storage) },
  };
}

function requestPurchase(storage: KeyValueStore, request: PurchaseRequest): PurchaseResult {
  const behavior = getBehavior(storage);
  if (behavior === 'fail') throw new Error('The fake store declined the payment');
  if (behavior === 'cancel') return { status: 'cancelled' };

  const purchaseToken = encodeFakePurchase({
    userId: request.userId,
    tier: request.isDowngrade ? 'coach' : request.tier,
    status: hasFreeWeek(storage) && !request.isDowngrade ? 'freeTrial' : 'active',
    renewalTier: request.tier,
  });
  storage.setItem(LATEST_TOKEN_KEY, purchaseToken);
  storage.setItem(UNFINISHED_TOKEN_KEY, purchaseToken);
  if (behavior === 'pending') return { status: 'pending' };
  return { status: 'purchased', purchase: createPurchase(storage, purchaseToken) };
}

/** A store without a payment sheet. Only the dev server's fake verifier accepts its tokens. */
export function createFakePurchaseServices({
  keyValueStore,
}: Pick<CoreServices, 'keyValueStore'>): PurchaseServices {
  return {
    subscriptionStore: {
      name: 'apple',
      fetchOffers: async () => getOffers(keyValueStore),
      requestPurchase: async (request) => requestPurchase(keyValueStore, request),
      restorePurchases: async () => listPaidPurchases(keyValueStore, LATEST_TOKEN_KEY),
      listUnfinishedPurchases: async () => listPaidPurchases(keyValueStore, UNFINISHED_TOKEN_KEY),
      subscribe: () => noop,
      async openManagement() {
        await Linking.openURL(MANAGEMENT_URL);
      },
    },
  };
}
