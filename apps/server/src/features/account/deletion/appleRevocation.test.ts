import { randomUUID } from 'node:crypto';

import { createFakeAppleIssuer } from '@workout-meal-log/dev/server/fakeAppleIssuer';
import { postJson } from '@workout-meal-log/dev/server/postJson';
import { sessionSchema } from '@workout-meal-log/domain/api';
import { listTablesContaining } from '@workout-meal-log/test/support/accountClient';
import { retryJobs, runJobs } from '@workout-meal-log/test/support/jobs';
import { buildAppleRequest, createSignInClient } from '@workout-meal-log/test/support/signInClient';
import { startTestApple } from '@workout-meal-log/test/support/testApple';
import { startTestServer } from '@workout-meal-log/test/support/testServer';
import { createTestEmail } from '@workout-meal-log/test/support/testUser';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createAppleTokenClient } from '../../../adapters/account/appleTokenClient';
import { deleteAccount, isAccountDeleted } from './deleteAccount';

const apple = await startTestApple();
const server = await startTestServer({ appleTokenClient: createAppleTokenClient(apple.config) });
const { services } = server;

beforeEach(() => {
  apple.state.isDown = false;
  apple.state.revokedTokens = [];
});
afterAll(() => Promise.all([server.stop(), apple.stop()]));

async function signIn({ sub = randomUUID(), email = createTestEmail() } = {}) {
  const request = await buildAppleRequest(server, { sub, email });
  const response = await createSignInClient(server).postRequest('apple', request);
  const { userId, token } = sessionSchema.parse(await response.json());
  return { sub, userId, token, refreshToken: `refresh-${request.authorizationCode}` };
}

async function postNotification(event: object, claims = {}, issuer = services.appleIssuer) {
  const iat = Math.floor(Date.now() / 1000);
  const payload = await issuer.signIdentityToken({ iat, events: JSON.stringify(event), ...claims });
  return postJson(`${server.url}/api/account/apple-notifications`, { payload });
}

async function isSessionValid(token: string): Promise<boolean> {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${server.url}/api/entitlements`, { headers })).ok;
}

test('does not store the refresh token in plain text', async () => {
  const { refreshToken } = await signIn();

  expect(await listTablesContaining(server, refreshToken)).toEqual([]);
});

test('revokes the refresh token of a deleted account', async () => {
  const { userId, refreshToken } = await signIn();

  await deleteAccount(services, userId);
  await runJobs(services);

  expect(apple.state.revokedTokens).toEqual([refreshToken]);
});

test('keeps the stored token when Apple is down at a later sign-in', async () => {
  const { sub, userId, refreshToken } = await signIn();
  apple.state.isDown = true;
  await signIn({ sub });
  apple.state.isDown = false;

  await deleteAccount(services, userId);
  await runJobs(services);

  expect(apple.state.revokedTokens).toEqual([refreshToken]);
});

test('retries the revocation after an outage at Apple', async () => {
  const { userId, refreshToken } = await signIn();
  apple.state.isDown = true;
  await deleteAccount(services, userId);
  await runJobs(services);
  apple.state.isDown = false;

  await retryJobs(services);

  expect(apple.state.revokedTokens).toEqual([refreshToken]);
});

test.for(['consent-revoked', 'account-delete'])('ends the sessions on %s', async (type) => {
  const { sub, token } = await signIn();

  await postNotification({ type, sub });

  expect(await isSessionValid(token)).toBe(false);
});

test.for([
  ['account-delete', 'privaterelay.appleid.com'],
  ['account-deleted', 'private.icloud.com'],
] as const)('deletes the account on %s when its address is at %s', async ([type, domain]) => {
  const { sub, userId } = await signIn({ email: `${randomUUID()}@${domain}` });

  await postNotification({ type, sub });

  expect(await isAccountDeleted(services.database, userId)).toBe(true);
});

test.for([
  ['account-delete', 'example.com'],
  ['consent-revoked', 'privaterelay.appleid.com'],
] as const)('keeps the account on %s when its address is at %s', async ([type, domain]) => {
  const { sub, userId } = await signIn({ email: `${randomUUID()}@${domain}` });

  await postNotification({ type, sub });

  expect(await isAccountDeleted(services.database, userId)).toBe(false);
});

test('ignores a change of mail forwarding', async () => {
  const { sub, token } = await signIn();

  await postNotification({ type: 'email-disabled', sub });

  expect(await isSessionValid(token)).toBe(true);
});

test('ignores a notification that is older than the last sign-in', async () => {
  const { sub, token } = await signIn();

  await postNotification({ type: 'consent-revoked', sub }, { iat: 1 });

  expect(await isSessionValid(token)).toBe(true);
});

test('acknowledges a notification about an unknown user', async () => {
  const response = await postNotification({ type: 'consent-revoked', sub: 'unknown' });

  expect(response.status).toBe(200);
});

test('refuses a notification that another key signed', async () => {
  const { sub } = await signIn();
  const otherIssuer = await createFakeAppleIssuer(services.config.appleBundleId);

  const response = await postNotification({ type: 'account-delete', sub }, {}, otherIssuer);

  expect(response.status).toBe(401);
});
