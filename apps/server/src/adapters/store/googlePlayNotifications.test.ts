import { generateKeyPairSync } from 'node:crypto';

import { requestDeletion } from '@workout-meal-log/test/support/accountClient';
import {
  fetchEntitlements,
  submitReceipt,
} from '@workout-meal-log/test/support/entitlementsClient';
import {
  buildLineItem,
  buildPlayPurchase,
} from '@workout-meal-log/test/support/stores/playPurchases';
import { postNotification } from '@workout-meal-log/test/support/stores/postNotification';
import { RENEWED_EXPIRY } from '@workout-meal-log/test/support/stores/storeDates';
import { test as storeTest } from '@workout-meal-log/test/support/stores/storeTest';
import type { TestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const CODES_BY_NOTIFICATION_TYPE = {
  renewed: 2,
  purchased: 4,
  onHold: 5,
  gracePeriod: 6,
  paused: 10,
  revoked: 12,
  expired: 13,
};
const RENEWED = { lineItems: [buildLineItem({ expiryTime: RENEWED_EXPIRY })] };
const EXPIRED = { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' };

type NotificationType = keyof typeof CODES_BY_NOTIFICATION_TYPE;

interface Fixtures {
  subscriber: TestUser;
  pushNotification: (notification: object, token?: string) => Promise<number>;
  /** Changes the purchase in Google Play, and pushes the notification of it. */
  sendEvent: (type: NotificationType, overrides?: object) => Promise<number>;
}

function buildNotification(type: NotificationType, purchaseToken: string): object {
  const notificationType = CODES_BY_NOTIFICATION_TYPE[type];
  return { subscriptionNotification: { notificationType, purchaseToken } };
}

const test = storeTest.extend<Fixtures>({
  subscriber: async ({ googlePlay, user, id }, provide) => {
    googlePlay.purchases.set(id, buildPlayPurchase(user));
    await submitReceipt(user, 'google', id);
    await provide(user);
  },
  pushNotification: ({ googlePlay, apiUrl }, provide) =>
    provide(async (notification, token) => {
      const json = JSON.stringify({ packageName: googlePlay.config.packageName, ...notification });
      return postNotification(apiUrl, 'google', {
        body: { message: { data: Buffer.from(json).toString('base64'), messageId: '1' } },
        token: token ?? (await googlePlay.signPushToken()),
      });
    }),
  sendEvent: ({ googlePlay, pushNotification, user, id }, provide) =>
    provide((type, overrides) => {
      googlePlay.purchases.set(id, buildPlayPurchase(user, overrides));
      return pushNotification(buildNotification(type, id));
    }),
});

test('grants a purchase that the phone never sent', async ({ sendEvent, user }) => {
  await sendEvent('purchased');

  expect((await fetchEntitlements(user)).tier).toBe('coach');
});

test('finds the user who subscribed again in the Play Store', async ({ sendEvent, user }) => {
  const account = { obfuscatedExternalAccountId: user.session.userId };

  await sendEvent('purchased', {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: account },
  });

  expect((await fetchEntitlements(user)).tier).toBe('coach');
});

test('does not acknowledge a purchase that no account owns', async ({
  sendEvent,
  googlePlay,
  id,
}) => {
  const status = await sendEvent('purchased', {
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'not-a-user-id' },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });

  expect(status).toBe(200);
  expect(googlePlay.acknowledgedTokens).not.toContain(id);
});

test('extends a renewed subscription', async ({ sendEvent, subscriber }) => {
  await sendEvent('renewed', RENEWED);

  expect((await fetchEntitlements(subscriber)).subscription?.expiresAt).toBe(RENEWED_EXPIRY);
});

test('keeps the tier in the grace period', async ({ sendEvent, subscriber }) => {
  await sendEvent('gracePeriod', { subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' });

  expect((await fetchEntitlements(subscriber)).subscription?.status).toBe('gracePeriod');
});

test.for([
  ['onHold', 'SUBSCRIPTION_STATE_ON_HOLD'],
  ['paused', 'SUBSCRIPTION_STATE_PAUSED'],
  ['expired', 'SUBSCRIPTION_STATE_EXPIRED'],
] as const)(
  'removes the tier after %s',
  async ([type, subscriptionState], { sendEvent, subscriber }) => {
    await sendEvent(type, { subscriptionState });

    expect((await fetchEntitlements(subscriber)).tier).toBe('free');
  },
);

test('removes the tier of a voided purchase', async ({
  googlePlay,
  pushNotification,
  subscriber,
  id,
}) => {
  googlePlay.purchases.set(id, buildPlayPurchase(subscriber, EXPIRED));

  await pushNotification({ voidedPurchaseNotification: { purchaseToken: id, productType: 1 } });

  expect((await fetchEntitlements(subscriber)).tier).toBe('free');
});

test('accepts a repeated notification', async ({ sendEvent }) => {
  await sendEvent('renewed', RENEWED);

  expect(await sendEvent('renewed', RENEWED)).toBe(200);
});

test('ignores a renewal that arrives after the revocation', async ({
  sendEvent,
  pushNotification,
  subscriber,
  id,
}) => {
  await sendEvent('revoked', EXPIRED);

  await pushNotification(buildNotification('renewed', id));

  expect((await fetchEntitlements(subscriber)).tier).toBe('free');
});

test('answers 503, which causes a retry, when Google Play fails', async ({
  googlePlay,
  pushNotification,
  id,
}) => {
  googlePlay.purchases.set(id, 'outage');

  expect(await pushNotification(buildNotification('renewed', id))).toBe(503);
});

test('accepts a test notification', async ({ pushNotification }) => {
  expect(await pushNotification({ testNotification: { version: '1.0' } })).toBe(200);
});

test.for([
  ['another audience', { aud: 'https://other.example.com' }],
  ['another issuer', { iss: 'https://other.example.com' }],
  ['another account', { email: 'other@example.com' }],
  ['an unverified email', { email_verified: false }],
  ['a past expiry', { exp: 1 }],
] as const)(
  'refuses a push token with %s',
  async ([, claims], { googlePlay, pushNotification }) => {
    expect(await pushNotification({}, await googlePlay.signPushToken(claims))).toBe(401);
  },
);

test('refuses a push token that is signed with another key', async ({
  googlePlay,
  pushNotification,
}) => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  expect(await pushNotification({}, await googlePlay.signPushToken({}, privateKey))).toBe(401);
});

test('refuses a push without a token', async ({ pushNotification }) => {
  expect(await pushNotification({}, '')).toBe(401);
});

test('accepts a renewal notification for a deleted account', async ({ subscriber, sendEvent }) => {
  await requestDeletion(subscriber);

  expect(await sendEvent('renewed', RENEWED)).toBe(200);
});
