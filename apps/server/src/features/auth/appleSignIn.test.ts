import { randomUUID } from 'node:crypto';

import { createFakeAppleIssuer } from '@workout-meal-log/dev/server/fakeAppleIssuer';
import { sessionSchema } from '@workout-meal-log/domain/api';
import { test } from '@workout-meal-log/test/support/serverTest';
import { buildAppleRequest, createSignInClient } from '@workout-meal-log/test/support/signInClient';
import type { TestServer } from '@workout-meal-log/test/support/testServer';
import { expect } from 'vitest';

function signIn(server: TestServer, request: unknown) {
  return createSignInClient(server).postRequest('apple', request);
}

test('opens the account that has the same verified email', async ({ server, user }) => {
  const request = await buildAppleRequest(server, { email: user.session.email });

  const response = await signIn(server, request);

  expect(await response.json()).toMatchObject({ userId: user.session.userId });
});

test('does not open an account through an unverified email', async ({ server, user }) => {
  const request = await buildAppleRequest(server, {
    email: user.session.email,
    email_verified: 'false',
  });

  expect((await signIn(server, request)).status).toBe(401);
});

test('recognizes a returning user whose token has no email', async ({ server }) => {
  const sub = randomUUID();
  const firstResponse = await signIn(server, await buildAppleRequest(server, { sub }));
  const { userId } = sessionSchema.parse(await firstResponse.json());

  const response = await signIn(server, await buildAppleRequest(server, { sub, email: undefined }));

  expect(await response.json()).toMatchObject({ userId });
});

test('creates an account for a token without an email', async ({ server }) => {
  const response = await signIn(server, await buildAppleRequest(server, { email: undefined }));

  expect(await response.json()).toMatchObject({ email: null, signInMethod: 'apple' });
});

test.for([
  ['another audience', { aud: 'com.example.other' }],
  ['another issuer', { iss: 'https://example.com' }],
  ['another nonce', { nonce: randomUUID() }],
  ['a past expiry', { exp: 1 }],
] as const)('refuses a token with %s', async ([, claims], { server }) => {
  const request = await buildAppleRequest(server, claims);

  expect((await signIn(server, request)).status).toBe(401);
});

test('refuses a token that another key signed', async ({ server }) => {
  const otherIssuer = await createFakeAppleIssuer(server.services.config.appleBundleId);
  const request = await buildAppleRequest(server, {}, otherIssuer);

  expect((await signIn(server, request)).status).toBe(401);
});

test('refuses a token that was already used', async ({ server }) => {
  const request = await buildAppleRequest(server);
  await signIn(server, request);

  expect((await signIn(server, request)).status).toBe(401);
});
