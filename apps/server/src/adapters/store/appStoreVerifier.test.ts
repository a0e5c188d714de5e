import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import {
  fetchEntitlements,
  submitReceipt,
} from '@workout-meal-log/test/support/entitlementsClient';
import { generateCertificateChain } from '@workout-meal-log/test/support/stores/certificateChain';
import { FUTURE_EXPIRY } from '@workout-meal-log/test/support/stores/storeDates';
import { test } from '@workout-meal-log/test/support/stores/storeTest';
import {
  type AppleSubscription,
  signTransaction,
  type TestAppStore,
} from '@workout-meal-log/test/support/stores/testAppStore';
import { createTestUser, type TestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const REJECTED = { code: 'purchaseRejected' };
const DELETED_USER_ID = '7d0c1f5e-3b1a-4c57-9a53-0d6f1c2b8e44';

async function buySubscription(
  appStore: TestAppStore,
  user: TestUser,
  subscription: AppleSubscription,
) {
  appStore.setSubscription(subscription);
  return submitReceipt(user, 'apple', await signTransaction(appStore.chain, subscription));
}

test.for([Environment.PRODUCTION, Environment.SANDBOX])(
  'grants the tier of a %s purchase',
  async (environment, { appStore, user, id }) => {
    const transaction = { appAccountToken: user.session.userId };

    const entitlements = await buySubscription(appStore, user, { id, environment, transaction });

    expect(entitlements).toEqual({
      tier: 'coach',
      trialMessagesUsed: 0,
      subscription: {
        store: 'apple',
        tier: 'coach',
        status: 'active',
        expiresAt: FUTURE_EXPIRY,
        renewalTier: 'coach',
      },
    });
  },
);

test('reports the free week', async ({ appStore, user, id }) => {
  const transaction = { offerDiscountType: 'FREE_TRIAL' };

  const { subscription } = await buySubscription(appStore, user, { id, transaction });

  expect(subscription?.status).toBe('freeTrial');
});

test('keeps the tier when renewal is turned off', async ({ appStore, user, id }) => {
  const renewalInfo = { autoRenewStatus: AutoRenewStatus.OFF };

  const { subscription } = await buySubscription(appStore, user, { id, renewalInfo });

  expect(subscription).toMatchObject({ tier: 'coach', renewalTier: null });
});

test('keeps the higher tier until a downgrade renews', async ({ appStore, user, id }) => {
  const renewalInfo = { autoRenewProductId: 'connect_monthly' };

  const { subscription } = await buySubscription(appStore, user, { id, renewalInfo });

  expect(subscription).toMatchObject({ tier: 'coach', renewalTier: 'connect' });
});

test('rejects a receipt that is signed under another root', async ({ appStore, user, id }) => {
  appStore.setSubscription({ id });
  const forgedReceipt = await signTransaction(generateCertificateChain(), { id });

  await expect(submitReceipt(user, 'apple', forgedReceipt)).rejects.toMatchObject(REJECTED);
});

test('rejects a receipt whose payload was replaced', async ({ appStore, user, id }) => {
  appStore.setSubscription({ id });
  const [header, , signature] = (await signTransaction(appStore.chain, { id: 'other' })).split('.');
  const [, payload] = (await signTransaction(appStore.chain, { id })).split('.');

  const submission = submitReceipt(user, 'apple', [header, payload, signature].join('.'));

  await expect(submission).rejects.toMatchObject(REJECTED);
});

test('rejects text that is not a receipt', async ({ user }) => {
  await expect(submitReceipt(user, 'apple', 'not-a-receipt')).rejects.toMatchObject(REJECTED);
});

test.for([
  ['the Xcode environment', { environment: Environment.XCODE }],
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'other_monthly' }],
] as const)('rejects a receipt of %s', async ([, transaction], { appStore, user, id }) => {
  const purchase = buySubscription(appStore, user, { id, transaction });

  await expect(purchase).rejects.toMatchObject(REJECTED);
});

test('rejects a receipt that the App Store does not know', async ({ appStore, user, id }) => {
  const receipt = await signTransaction(appStore.chain, { id });

  await expect(submitReceipt(user, 'apple', receipt)).rejects.toMatchObject(REJECTED);
});

test("grants nothing for another user's receipt", async ({ appStore, apiUrl, user, id }) => {
  const purchaser = await createTestUser(apiUrl);
  const transaction = { appAccountToken: purchaser.session.userId };

  const purchase = buySubscription(appStore, user, { id, transaction });

  await expect(purchase).rejects.toMatchObject(REJECTED);
  expect((await fetchEntitlements(user)).tier).toBe('free');
});

test('gives a receipt that names no account to one user only', async ({
  appStore,
  apiUrl,
  user,
  id,
}) => {
  await buySubscription(appStore, await createTestUser(apiUrl), { id });

  await expect(buySubscription(appStore, user, { id })).rejects.toMatchObject(REJECTED);
});

test('restores the subscription of a deleted account', async ({ appStore, user, id }) => {
  const transaction = { appAccountToken: DELETED_USER_ID };

  const { tier } = await buySubscription(appStore, user, { id, transaction });

  expect(tier).toBe('coach');
});

test('grants nothing for a receipt that was signed before a refund', async ({
  appStore,
  user,
  id,
}) => {
  const receipt = await signTransaction(appStore.chain, { id });
  appStore.setSubscription({ id, status: Status.REVOKED });

  const { tier } = await submitReceipt(user, 'apple', receipt);

  expect(tier).toBe('free');
});

test('answers storeUnavailable when the App Store fails', async ({ appStore, user, id }) => {
  const purchase = buySubscription(appStore, user, { id, hasOutage: true });

  await expect(purchase).rejects.toMatchObject({ code: 'storeUnavailable' });
});
