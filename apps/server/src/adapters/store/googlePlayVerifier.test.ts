import type { EntitlementsResponse } from '@workout-meal-log/domain/api';
import {
  fetchEntitlements,
  submitReceipt,
} from '@workout-meal-log/test/support/entitlementsClient';
import {
  buildLineItem,
  buildPlayPurchase,
} from '@workout-meal-log/test/support/stores/playPurchases';
import { FUTURE_EXPIRY } from '@workout-meal-log/test/support/stores/storeDates';
import { test as storeTest } from '@workout-meal-log/test/support/stores/storeTest';
import { createTestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const REJECTED = { code: 'purchaseRejected' };

type BuySubscription = (overrides?: object, token?: string) => Promise<EntitlementsResponse>;

const test = storeTest.extend<{ buySubscription: BuySubscription }>({
  buySubscription: ({ googlePlay, user, id }, provide) =>
    provide((overrides, token = id) => {
      googlePlay.purchases.set(token, buildPlayPurchase(user, overrides));
      return submitReceipt(user, 'google', token);
    }),
});

test('grants the tier of a purchase', async ({ buySubscription }) => {
  const { subscription } = await buySubscription();

  expect(subscription).toEqual({
    store: 'google',
    tier: 'coach',
    status: 'active',
    expiresAt: FUTURE_EXPIRY,
    renewalTier: 'coach',
  });
});

test('reports the free week', async ({ buySubscription }) => {
  const lineItems = [buildLineItem({ offerPhase: { freeTrial: {} } })];

  const { subscription } = await buySubscription({ lineItems });

  expect(subscription?.status).toBe('freeTrial');
});

test('acknowledges a new purchase', async ({ buySubscription, googlePlay, id }) => {
  await buySubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

  expect(googlePlay.acknowledgedTokens).toContain(id);
});

test('keeps the tier of a cancelled subscription until it expires', async ({ buySubscription }) => {
  const { subscription } = await buySubscription({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [buildLineItem({ autoRenewingPlan: {} })],
  });

  expect(subscription).toMatchObject({ tier: 'coach', renewalTier: null });
});

test('keeps the higher tier until a downgrade renews', async ({ buySubscription }) => {
  const nextItem = { productId: 'connect_monthly' };
  const lineItems = [nextItem, buildLineItem({ deferredItemReplacement: nextItem })];

  const { subscription } = await buySubscription({ lineItems });

  expect(subscription).toMatchObject({ tier: 'coach', renewalTier: 'connect' });
});

test('grants nothing for a token that a later purchase replaced', async ({
  buySubscription,
  id,
}) => {
  const lineItems = [buildLineItem({ productId: 'connect_monthly' })];
  await buySubscription({ lineItems, linkedPurchaseToken: id }, `${id}-successor`);

  const { tier } = await buySubscription();

  expect(tier).toBe('connect');
});

test('rejects a purchase whose payment is pending', async ({ buySubscription }) => {
  const purchase = buySubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

  await expect(purchase).rejects.toMatchObject(REJECTED);
});

test('rejects a purchase of another product', async ({ buySubscription }) => {
  const lineItems = [buildLineItem({ productId: 'other_monthly' })];

  await expect(buySubscription({ lineItems })).rejects.toMatchObject(REJECTED);
});

test('rejects a token that Google Play does not know', async ({ user }) => {
  await expect(submitReceipt(user, 'google', 'forged')).rejects.toMatchObject(REJECTED);
});

test("grants nothing for another user's token", async ({ googlePlay, apiUrl, user, id }) => {
  googlePlay.purchases.set(id, buildPlayPurchase(await createTestUser(apiUrl)));

  await expect(submitReceipt(user, 'google', id)).rejects.toMatchObject(REJECTED);
  expect((await fetchEntitlements(user)).tier).toBe('free');
});

test('answers storeUnavailable when Google Play fails', async ({ googlePlay, user, id }) => {
  googlePlay.purchases.set(id, 'outage');

  await expect(submitReceipt(user, 'google', id)).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});
