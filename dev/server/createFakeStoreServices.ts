import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { FREE_TRIAL_DAYS } from '@workout-meal-log/domain/subscriptions';
import type {
  StoreServices,
  StoreSubscription,
  StoreVerifier,
} from '@workout-meal-log/server/src/services/StoreServices';

import { decodeFakePurchase, type FakePurchase } from '../fakePurchase/fakePurchaseToken';

const BILLING_PERIOD_DAYS = 30;

/** Each user has one fake subscription, whose period starts now. */
export function buildFakeSubscription({ userId, ...purchase }: FakePurchase): StoreSubscription {
  const periodDays = purchase.status === 'freeTrial' ? FREE_TRIAL_DAYS : BILLING_PERIOD_DAYS;
  return {
    ...purchase,
    id: userId,
    purchaserId: userId,
    expiresAt: new Date(Date.now() + periodDays * MS_PER_DAY).toISOString(),
    replacedId: null,
  };
}

export function createFakeStoreServices(): StoreServices {
  const verifier: StoreVerifier = {
    async fetchSubscription(purchaseToken) {
      const purchase = decodeFakePurchase(purchaseToken);
      return purchase && buildFakeSubscription(purchase);
    },
    // The fake store sends no notifications.
    verifyNotification: async () => null,
  };
  return { storeVerifiers: { apple: verifier, google: verifier } };
}
