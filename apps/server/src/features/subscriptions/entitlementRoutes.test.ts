import {
  fetchEntitlements,
  submitReceipt,
} from '@workout-meal-log/test/support/entitlementsClient';
import { test } from '@workout-meal-log/test/support/serverTest';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { createServer } from '../../createServer';

test('gives a new user the free tier and an unused trial', async ({ user }) => {
  expect(await fetchEntitlements(user)).toEqual({
    tier: 'free',
    trialMessagesUsed: 0,
    subscription: null,
  });
});

test.for([
  ['empty', ''],
  ['too long', 'x'.repeat(20_001)],
  ['a path', '../voidedpurchases'],
] as const)('refuses a purchase token that is %s', async ([, purchaseToken], { user }) => {
  await expect(submitReceipt(user, 'google', purchaseToken)).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('limits a user to 60 receipts an hour', async ({ user }) => {
  await Promise.allSettled(range(60).map(() => submitReceipt(user, 'apple', 'token')));

  await expect(submitReceipt(user, 'apple', 'token')).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

test.for([
  '/api/entitlements/receipts',
  '/api/store-notifications/apple',
  '/api/store-notifications/google',
])('answers storeUnavailable at %s when no store is configured', async (path, { server, user }) => {
  const app = createServer({ ...server.services, storeVerifiers: { apple: null, google: null } });

  const response = await app.request(path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ store: 'apple', purchaseToken: 'token' }),
  });

  expect(await response.json()).toMatchObject({ code: 'storeUnavailable' });
});
