import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  buildAppleProduct,
  buildGoogleProduct,
  buildPurchase,
} from '@workout-meal-log/test/builders/storeProducts';
import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseRequest } from '../../services/PurchaseServices';
import { createNativePurchaseServices } from './createNativePurchaseServices';

jest.mock('expo-iap');

const REQUEST: PurchaseRequest = { tier: 'coach', userId: 'user-id', isDowngrade: false };

const iap = jest.mocked(expoIap);
const removeListener = jest.fn();
const { subscriptionStore: store } = createNativePurchaseServices();

function emitPurchase(purchase: expoIap.Purchase): null {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
  return null;
}

function emitError(code: expoIap.ErrorCode): null {
  iap.purchaseErrorListener.mock.lastCall?.[0](Object.assign(new Error(code), { code }));
  return null;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([buildGoogleProduct(['basePlan', 'freeWeek'])]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue(buildPurchase());
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
});

test.each([true, false])("follows Apple's free week eligibility of %s", async (isEligible) => {
  iap.fetchProducts.mockResolvedValue([buildAppleProduct()]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

  const { coach } = await store.fetchOffers();

  expect(coach).toEqual({ displayPrice: '$9.99', hasFreeWeek: isEligible });
});

test('does not report a trial of two weeks as a free week', async () => {
  iap.fetchProducts.mockResolvedValue([buildAppleProduct(2)]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);

  expect((await store.fetchOffers()).coach.hasFreeWeek).toBe(false);
});

test("shows the recurring price of Google's free week offer", async () => {
  const { coach } = await store.fetchOffers();

  expect(coach).toMatchObject({ displayPrice: '$9.99', hasFreeWeek: true });
});

test('offers no free week when Google lists only the base plan', async () => {
  iap.fetchProducts.mockResolvedValue([buildGoogleProduct(['basePlan'])]);

  expect((await store.fetchOffers()).coach.hasFreeWeek).toBe(false);
});

test('rejects with the id of a product that the store lacks', async () => {
  iap.fetchProducts.mockResolvedValue([]);

  await expect(store.fetchOffers()).rejects.toThrow('no subscription connect_monthly');
});

test('attaches the user id to an App Store purchase', async () => {
  await store.requestPurchase(REQUEST);

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
    apple: { sku: 'coach_monthly', appAccountToken: 'user-id' },
  });
});

test('attaches the user id and the free week offer to a Google Play purchase', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await store.requestPurchase(REQUEST);

  expect(iap.requestPurchase.mock.lastCall?.[0].request.google).toEqual({
    skus: ['coach_monthly'],
    obfuscatedAccountId: 'user-id',
    subscriptionOffers: [{ sku: 'coach_monthly', offerToken: 'freeWeek' }],
  });
});

test.each([
  {
    tier: 'coach',
    isDowngrade: false,
    oldProductId: 'connect_monthly',
    expectedMode: 'charge-prorated-price',
  },
  { tier: 'connect', isDowngrade: true, oldProductId: 'coach_monthly', expectedMode: 'deferred' },
] as const)(
  'replaces $oldProductId on Google Play in the mode $expectedMode',
  async ({ tier, isDowngrade, oldProductId, expectedMode }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase({ productId: oldProductId, purchaseToken: 'old-token' }),
    ]);

    await store.requestPurchase({ ...REQUEST, tier, isDowngrade });

    expect(iap.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
      purchaseToken: 'old-token',
      subscriptionProductReplacementParams: { oldProductId, replacementMode: expectedMode },
    });
  },
);

test('returns a purchase that arrives as an event', async () => {
  iap.requestPurchase.mockImplementation(async () => emitPurchase(buildPurchase()));

  const result = await store.requestPurchase(REQUEST);

  expect(result).toMatchObject({ status: 'purchased', purchase: { purchaseToken: 'token' } });
});

test('does not finish a new purchase', async () => {
  iap.requestPurchase.mockImplementation(async () => emitPurchase(buildPurchase()));

  await store.requestPurchase(REQUEST);

  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('removes both listeners after a purchase', async () => {
  await store.requestPurchase(REQUEST);

  expect(removeListener).toHaveBeenCalledTimes(2);
});

test('reports an unpaid purchase as pending', async () => {
  iap.requestPurchase.mockResolvedValue([buildPurchase({ purchaseState: 'pending' })]);

  expect(await store.requestPurchase(REQUEST)).toEqual({ status: 'pending' });
});

test.each([
  [expoIap.ErrorCode.UserCancelled, 'cancelled'],
  [expoIap.ErrorCode.DeferredPayment, 'pending'],
  [expoIap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
])('reports the error %s as %s', async (code, status) => {
  iap.requestPurchase.mockImplementation(async () => emitError(code));

  expect(await store.requestPurchase(REQUEST)).toEqual({ status });
});

test('rejects with any other error', async () => {
  iap.requestPurchase.mockRejectedValue(new Error('Payment declined'));

  await expect(store.requestPurchase(REQUEST)).rejects.toThrow('Payment declined');
});

test('finishes an unfinished App Store transaction as a subscription', async () => {
  const purchase = buildPurchase();
  iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);
  const [unfinishedPurchase] = await store.listUnfinishedPurchases();

  await unfinishedPurchase?.finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test('lists the paid, unacknowledged purchases of Google Play as unfinished', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  iap.getAvailablePurchases.mockResolvedValue([
    buildPurchase({ purchaseToken: 'finished', isAcknowledgedAndroid: true }),
    buildPurchase({ purchaseToken: 'unpaid', purchaseState: 'pending' }),
    buildPurchase({ purchaseToken: 'unfinished', isAcknowledgedAndroid: false }),
  ]);

  expect(await store.listUnfinishedPurchases()).toMatchObject([{ purchaseToken: 'unfinished' }]);
});

test('returns the purchases that a restore makes available', async () => {
  iap.restorePurchases.mockImplementationOnce(async () => {
    iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
  });

  expect(await store.restorePurchases()).toMatchObject([{ purchaseToken: 'token' }]);
});

test('passes only paid purchases to a subscriber', () => {
  const tokens: string[] = [];
  store.subscribe(({ purchaseToken }) => tokens.push(purchaseToken));

  emitPurchase(buildPurchase({ purchaseToken: 'unpaid', purchaseState: 'pending' }));
  emitPurchase(buildPurchase({ purchaseToken: 'paid' }));

  expect(tokens).toEqual(['paid']);
});
