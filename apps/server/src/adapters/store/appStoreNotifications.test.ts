import { Environment, Status } from '@apple/app-store-server-library';
import {
  fetchEntitlements,
  submitReceipt,
} from '@workout-meal-log/test/support/entitlementsClient';
import { generateCertificateChain } from '@workout-meal-log/test/support/stores/certificateChain';
import { postNotification } from '@workout-meal-log/test/support/stores/postNotification';
import { PAST_EXPIRY, RENEWED_EXPIRY } from '@workout-meal-log/test/support/stores/storeDates';
import { test as storeTest } from '@workout-meal-log/test/support/stores/storeTest';
import {
  type AppleSubscription,
  signNotification,
  signTransaction,
} from '@workout-meal-log/test/support/stores/testAppStore';
import type { TestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const RENEWED = { transaction: { expiresDate: Date.parse(RENEWED_EXPIRY) } };
const REFUNDED = {
  status: Status.REVOKED,
  transaction: { revocationDate: Date.parse(PAST_EXPIRY) },
};

interface Fixtures {
  subscriber: TestUser;
  /** Changes the subscription in the App Store, and posts the notification of it. */
  sendEvent: (type: string, state: Partial<AppleSubscription>) => Promise<number>;
}

const test = storeTest.extend<Fixtures>({
  subscriber: async ({ appStore, user, id }, provide) => {
    appStore.setSubscription({ id });
    await submitReceipt(user, 'apple', await signTransaction(appStore.chain, { id }));
    await provide(user);
  },
  sendEvent: ({ appStore, apiUrl, id }, provide) =>
    provide(async (type, state) => {
      appStore.setSubscription({ id, ...state });
      const signedPayload = await signNotification(appStore.chain, type, { id, ...state });
      return postNotification(apiUrl, 'apple', { body: { signedPayload } });
    }),
});

test.for([Environment.PRODUCTION, Environment.SANDBOX])(
  'grants a %s purchase that the phone never sent',
  async (environment, { sendEvent, user }) => {
    await sendEvent('SUBSCRIBED', {
      environment,
      transaction: { appAccountToken: user.session.userId },
    });

    expect((await fetchEntitlements(user)).tier).toBe('coach');
  },
);

test('extends a renewed subscription', async ({ sendEvent, subscriber }) => {
  await sendEvent('DID_RENEW', RENEWED);

  expect((await fetchEntitlements(subscriber)).subscription?.expiresAt).toBe(RENEWED_EXPIRY);
});

test('keeps the tier until the grace period ends', async ({ sendEvent, subscriber }) => {
  await sendEvent('DID_FAIL_TO_RENEW', {
    status: Status.BILLING_GRACE_PERIOD,
    transaction: { expiresDate: Date.parse(PAST_EXPIRY) },
    renewalInfo: { gracePeriodExpiresDate: Date.parse(RENEWED_EXPIRY) },
  });

  const { subscription } = await fetchEntitlements(subscriber);
  expect(subscription).toMatchObject({ status: 'gracePeriod', expiresAt: RENEWED_EXPIRY });
});

test.for([
  ['EXPIRED', { status: Status.EXPIRED }],
  ['GRACE_PERIOD_EXPIRED', { status: Status.BILLING_RETRY }],
  ['REFUND', REFUNDED],
] as const)('removes the tier after %s', async ([type, state], { sendEvent, subscriber }) => {
  await sendEvent(type, state);

  expect((await fetchEntitlements(subscriber)).tier).toBe('free');
});

test('restores the tier when a refund is reversed', async ({ sendEvent, subscriber }) => {
  await sendEvent('REFUND', REFUNDED);

  await sendEvent('REFUND_REVERSED', {});

  expect((await fetchEntitlements(subscriber)).tier).toBe('coach');
});

test('accepts a repeated notification without a further change', async ({
  sendEvent,
  subscriber,
}) => {
  await sendEvent('DID_RENEW', RENEWED);

  const status = await sendEvent('DID_RENEW', RENEWED);

  expect(status).toBe(200);
  expect((await fetchEntitlements(subscriber)).subscription?.expiresAt).toBe(RENEWED_EXPIRY);
});

test('ignores a renewal that arrives after the refund', async ({
  appStore,
  apiUrl,
  id,
  sendEvent,
  subscriber,
}) => {
  const signedPayload = await signNotification(appStore.chain, 'DID_RENEW', { id, ...RENEWED });
  await sendEvent('REFUND', REFUNDED);

  await postNotification(apiUrl, 'apple', { body: { signedPayload } });

  expect((await fetchEntitlements(subscriber)).tier).toBe('free');
});

test('answers 503, which causes a retry, when the App Store fails', async ({ sendEvent }) => {
  expect(await sendEvent('DID_RENEW', { hasOutage: true })).toBe(503);
});

test('accepts a test notification', async ({ appStore, apiUrl }) => {
  const signedPayload = await signNotification(appStore.chain, 'TEST');

  expect(await postNotification(apiUrl, 'apple', { body: { signedPayload } })).toBe(200);
});

test('refuses a notification that is signed under another root', async ({ apiUrl, id }) => {
  const signedPayload = await signNotification(generateCertificateChain(), 'DID_RENEW', { id });

  expect(await postNotification(apiUrl, 'apple', { body: { signedPayload } })).toBe(401);
});

test('refuses a body without a signed payload', async ({ apiUrl }) => {
  expect(await postNotification(apiUrl, 'apple', { body: {} })).toBe(400);
});
