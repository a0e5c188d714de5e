import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import {
  listAssistants,
  requestConnectCode,
  revokeAllAssistants,
  revokeAssistant,
} from '@workout-meal-log/test/support/assistant/assistantClient';
import { createSubscriber } from '@workout-meal-log/test/support/assistant/createSubscriber';
import {
  grantConsent,
  linkAssistant,
  postMcpRequest,
} from '@workout-meal-log/test/support/assistant/linkAssistant';
import {
  exchangeCode,
  readTokens,
  refreshTokens,
  requestAuthorization,
  revokeToken,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { grantTier } from '@workout-meal-log/test/support/entitlementsClient';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { users } from '../../database/tables/auth';
import {
  connectCodes,
  oauthAccessTokens,
  oauthConsents,
  oauthRefreshTokens,
} from '../../database/tables/oauth';

test('lists a new link with its name and redirect host', async ({ subscriber }) => {
  await linkAssistant(subscriber, { name: 'Claude' });

  expect(await listAssistants(subscriber)).toMatchObject([
    { name: 'Claude', redirectHosts: ['assistant.test'], lastUsedAt: null },
  ]);
});

test('lists the time of the last request', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);
  advanceDate(1000);

  await postMcpRequest(server.url, accessToken);

  expect(await listAssistants(subscriber)).toMatchObject([
    { lastUsedAt: new Date().toISOString() },
  ]);
});

test('does not list the link of another user', async ({ subscriber, user }) => {
  await linkAssistant(subscriber);

  expect(await listAssistants(user)).toEqual([]);
});

test('does not list an assistant that revoked its own token', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);

  await revokeToken(client, refreshToken);

  expect(await listAssistants(subscriber)).toEqual([]);
});

test('lists an assistant that holds only a refresh token', async ({ subscriber }) => {
  await linkAssistant(subscriber);

  advanceDate(MS_PER_DAY);

  expect(await listAssistants(subscriber)).toHaveLength(1);
});

test('refuses the refresh token after Revoke', async ({ subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);
  await revokeAllAssistants(subscriber);

  const response = await refreshTokens(client, refreshToken);

  expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
});

test('refuses a token that a pending code produced after Revoke', async ({ subscriber }) => {
  const { client } = await linkAssistant(subscriber);
  const callbackUrl = await grantConsent(subscriber, await requestAuthorization(client));
  await revokeAllAssistants(subscriber);

  const { accessToken } = await readTokens(await exchangeCode(client, callbackUrl));

  expect((await postMcpRequest(client.apiUrl, accessToken)).status).toBe(401);
});

test('revokes after the subscription has ended', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);
  await grantTier(subscriber, 'free');

  await revokeAllAssistants(subscriber);

  expect((await postMcpRequest(server.url, accessToken)).status).toBe(401);
});

test('keeps the user’s other assistant after Revoke', async ({ subscriber }) => {
  await linkAssistant(subscriber, { name: 'Claude' });
  const [firstAssistant] = await listAssistants(subscriber);
  await linkAssistant(subscriber, { name: 'Grok' });

  await revokeAssistant(subscriber, String(firstAssistant?.id));

  expect(await listAssistants(subscriber)).toMatchObject([{ name: 'Grok' }]);
});

test('keeps another user’s link to the same client after Revoke', async ({
  server,
  subscriber,
}) => {
  const { client, accessToken } = await linkAssistant(await createSubscriber(server.url));
  await exchangeCode(client, await grantConsent(subscriber, await requestAuthorization(client)));

  await revokeAllAssistants(subscriber);

  expect((await postMcpRequest(server.url, accessToken)).status).toBe(200);
});

test('does not let a user revoke the link of another', async ({ subscriber, user }) => {
  await linkAssistant(subscriber);
  const [assistant] = await listAssistants(subscriber);

  await revokeAssistant(user, String(assistant?.id));

  expect(await listAssistants(subscriber)).toEqual([assistant]);
});

test('deletes links, tokens and codes with their user', async ({ server, subscriber }) => {
  const { database } = server.services;
  const { userId } = subscriber.session;
  await linkAssistant(subscriber);
  await requestConnectCode(subscriber);

  await database.delete(users).where(eq(users.id, userId));

  const tables = [oauthConsents, oauthAccessTokens, oauthRefreshTokens, connectCodes];
  const rowCounts = tables.map((table) => database.$count(table, eq(table.userId, userId)));
  expect(await Promise.all(rowCounts)).toEqual([0, 0, 0, 0]);
});
