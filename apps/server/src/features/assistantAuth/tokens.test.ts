import { MS_PER_DAY, MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import {
  grantConsent,
  linkAssistant,
  postMcpRequest,
} from '@workout-meal-log/test/support/assistant/linkAssistant';
import {
  exchangeCode,
  readTokens,
  refreshTokens,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { requestSignOut } from '@workout-meal-log/test/support/testUser';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { oauthAccessTokens, oauthRefreshTokens } from '../../database/tables/oauth';

test('refuses a wrong PKCE verifier', async ({ subscriber, client, consentUrl }) => {
  const callbackUrl = await grantConsent(subscriber, consentUrl);

  const response = await exchangeCode(client, callbackUrl, { code_verifier: 'x'.repeat(43) });

  expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
});

test('refuses a reused authorization code', async ({ subscriber, client, consentUrl }) => {
  const callbackUrl = await grantConsent(subscriber, consentUrl);
  await exchangeCode(client, callbackUrl);

  const response = await exchangeCode(client, callbackUrl);

  expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
});

test.for([
  { ageMin: 59, expectedStatus: 200 },
  { ageMin: 61, expectedStatus: 401 },
])(
  'answers $expectedStatus to an access token after $ageMin minutes',
  async ({ ageMin, expectedStatus }, { server, subscriber }) => {
    const { accessToken } = await linkAssistant(subscriber);

    advanceDate(ageMin * MS_PER_MINUTE);

    expect((await postMcpRequest(server.url, accessToken)).status).toBe(expectedStatus);
  },
);

test('rotates the refresh token', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);

  const newTokens = await readTokens(await refreshTokens(client, refreshToken));

  expect(newTokens.refreshToken).not.toBe(refreshToken);
});

test('repeats its response to a refresh that is retried at once', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);
  const firstTokens = await readTokens(await refreshTokens(client, refreshToken));

  const secondTokens = await readTokens(await refreshTokens(client, refreshToken));

  expect(secondTokens).toEqual(firstTokens);
});

test('gives simultaneous refreshes the same tokens', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);

  const [firstResponse, secondResponse] = await Promise.all([
    refreshTokens(client, refreshToken),
    refreshTokens(client, refreshToken),
  ]);

  expect(await readTokens(secondResponse)).toEqual(await readTokens(firstResponse));
});

test('ends the link when a rotated refresh token is reused later', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);
  const { accessToken } = await readTokens(await refreshTokens(client, refreshToken));
  advanceDate(MS_PER_MINUTE);

  await refreshTokens(client, refreshToken);

  expect((await postMcpRequest(client.apiUrl, accessToken)).status).toBe(401);
});

test.for([
  ['accessToken', oauthAccessTokens],
  ['refreshToken', oauthRefreshTokens],
] as const)('does not store the plain %s', async ([tokenName, table], { server, subscriber }) => {
  const tokens = await linkAssistant(subscriber);

  const rows = await server.services.database.select().from(table);

  expect(JSON.stringify(rows)).not.toContain(tokens[tokenName]);
});

test('deletes an expired access token at the next refresh', async ({ server, subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);
  const isOfClient = eq(oauthAccessTokens.clientId, client.clientId);
  advanceDate(MS_PER_DAY);

  await readTokens(await refreshTokens(client, refreshToken));

  expect(await server.services.database.$count(oauthAccessTokens, isOfClient)).toBe(1);
});

test('refuses a phone token on the MCP endpoint', async ({ server, subscriber }) => {
  const response = await postMcpRequest(server.url, subscriber.session.token);

  expect(response.status).toBe(401);
});

test('refuses a refresh token on the MCP endpoint', async ({ server, subscriber }) => {
  const { refreshToken } = await linkAssistant(subscriber);

  const response = await postMcpRequest(server.url, refreshToken);

  expect(response.status).toBe(401);
});

test('refuses an assistant token on the phone API', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);

  const response = await fetch(`${server.url}/api/assistants`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  expect(response.status).toBe(401);
});

test('keeps an assistant linked after the phone signs out', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);

  await requestSignOut(subscriber);

  expect((await postMcpRequest(server.url, accessToken)).status).toBe(200);
});
