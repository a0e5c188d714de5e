import { createHmac } from 'node:crypto';

import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { requestConnectCode } from '@workout-meal-log/test/support/assistant/assistantClient';
import { submitConnectCode } from '@workout-meal-log/test/support/assistant/oauthRequests';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { grantTier } from '@workout-meal-log/test/support/entitlementsClient';
import { createClientAddress } from '@workout-meal-log/test/support/signInClient';
import { eq } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';

import { connectCodes } from '../../database/tables/oauth';

test.for(['connect', 'coach'] as const)('issues a code on the %s tier', async (tier, { user }) => {
  await grantTier(user, tier);

  expect(await requestConnectCode(user)).toMatch(/^[B-Z2-9]{4} [B-Z2-9]{4}$/);
});

test('refuses a code on the free tier', async ({ user }) => {
  await expect(requestConnectCode(user)).rejects.toMatchObject({ code: 'subscriptionRequired' });
});

test('refuses the 21st code of a user', async ({ subscriber }) => {
  await Promise.all(range(20).map(() => requestConnectCode(subscriber)));

  await expect(requestConnectCode(subscriber)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('stores the HMAC of a code', async ({ server, subscriber }) => {
  const { config, database } = server.services;

  const code = await requestConnectCode(subscriber);

  const hmac = createHmac('sha256', config.authSecret).update(code.replace(' ', '')).digest('hex');
  expect(await database.$count(connectCodes, eq(connectCodes.codeHash, hmac))).toBe(1);
});

test('accepts a code in lower case with a hyphen', async ({ subscriber, consentUrl }) => {
  const code = await requestConnectCode(subscriber);

  const response = await submitConnectCode(consentUrl, code.toLowerCase().replace(' ', '-'));

  expect(response.status).toBe(303);
});

test('accepts one of ten concurrent uses of a code', async ({ subscriber, consentUrl }) => {
  const code = await requestConnectCode(subscriber);

  const responses = await Promise.all(range(10).map(() => submitConnectCode(consentUrl, code)));

  expect(countBy(responses, ({ status }) => status)).toEqual({ 303: 1, 400: 9 });
});

test.for([
  { ageMin: 9, expectedStatus: 303 },
  { ageMin: 10, expectedStatus: 400 },
])(
  'answers $expectedStatus to a code after $ageMin minutes',
  async ({ ageMin, expectedStatus }, { subscriber, consentUrl }) => {
    const code = await requestConnectCode(subscriber);

    advanceDate(ageMin * MS_PER_MINUTE);

    expect((await submitConnectCode(consentUrl, code)).status).toBe(expectedStatus);
  },
);

test('refuses a code that a newer one replaced', async ({ subscriber, consentUrl }) => {
  const firstCode = await requestConnectCode(subscriber);

  await requestConnectCode(subscriber);

  expect((await submitConnectCode(consentUrl, firstCode)).status).toBe(400);
});

test('refuses the right code after ten wrong ones from its network', async ({
  subscriber,
  consentUrl,
}) => {
  const code = await requestConnectCode(subscriber);
  const clientAddress = createClientAddress();
  await Promise.all(range(10).map(() => submitConnectCode(consentUrl, 'AAAA AAAA', clientAddress)));

  const response = await submitConnectCode(consentUrl, code, clientAddress);

  expect(response.status).toBe(429);
  expect(await response.text()).toContain('Too many tries');
});
