import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { revokeAllAssistants } from '@workout-meal-log/test/support/assistant/assistantClient';
import { linkAssistant } from '@workout-meal-log/test/support/assistant/linkAssistant';
import {
  refreshTokens,
  registerClient,
  requestAuthorization,
  requestRegistration,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { createClientAddress } from '@workout-meal-log/test/support/signInClient';
import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';

test.for([
  'https://claude.ai/api/mcp/auth_callback',
  'https://chatgpt.com/connector_platform_oauth_redirect',
  'https://grok.com/connectors-oauth-exchange-code/',
  'http://localhost:33418/callback',
  'editor://assistant.test/oauth/callback',
])('registers a client with the redirect URI %s', async (redirectUri, { server }) => {
  const response = await requestRegistration(server.url, { redirect_uris: [redirectUri] });

  expect(await response.json()).toMatchObject({ redirect_uris: [redirectUri] });
});

test.for(['http://assistant.test/callback', 'javascript:void(0)', 'callback'])(
  'refuses the redirect URI %s',
  async (redirectUri, { server }) => {
    const response = await requestRegistration(server.url, { redirect_uris: [redirectUri] });

    expect(await response.json()).toMatchObject({ error: 'invalid_redirect_uri' });
  },
);

test.for([
  ['no redirect URI', { redirect_uris: [] }],
  ['a name of 201 characters', { client_name: 'x'.repeat(201) }],
  ['a NUL character in the name', { client_name: 'a\0b' }],
  ['an unsupported authentication method', { token_endpoint_auth_method: 'private_key_jwt' }],
] as const)('refuses a registration with %s', async ([, metadata], { server }) => {
  const response = await requestRegistration(server.url, metadata);

  expect(await response.json()).toMatchObject({ error: 'invalid_client_metadata' });
});

test('replaces an unknown scope with the supported ones', async ({ server }) => {
  const response = await requestRegistration(server.url, { scope: 'openid' });

  expect(await response.json()).toMatchObject({ scope: 'log:read log:write offline_access' });
});

test('refuses a registration above 8000 bytes', async ({ server }) => {
  const response = await requestRegistration(server.url, { software_id: 'x'.repeat(8000) });

  expect(response.status).toBe(413);
});

test('refuses the 101st registration from one network', async ({ server }) => {
  const clientAddress = createClientAddress();

  const responses = await Promise.all(
    range(101).map(() => requestRegistration(server.url, {}, clientAddress)),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 100, 429: 1 });
});

// Each registration deletes the unused clients.
test.for([
  { ageDays: 6, expectedPath: '/connect' },
  { ageDays: 8, expectedPath: '/connect/error' },
])(
  'sends a client that is unused for $ageDays days to $expectedPath',
  async ({ ageDays, expectedPath }, { server, client }) => {
    advanceDate(ageDays * MS_PER_DAY);

    await registerClient(server.url);

    expect((await requestAuthorization(client)).pathname).toBe(expectedPath);
  },
);

test('keeps a linked client when it deletes unused ones', async ({ server, subscriber }) => {
  const { client, refreshToken } = await linkAssistant(subscriber);
  advanceDate(8 * MS_PER_DAY);

  await registerClient(server.url);

  expect((await refreshTokens(client, refreshToken)).status).toBe(200);
});

test('keeps an old client that was just revoked', async ({ server, subscriber }) => {
  const { client } = await linkAssistant(subscriber);
  advanceDate(8 * MS_PER_DAY);
  await revokeAllAssistants(subscriber);

  await registerClient(server.url);

  expect((await requestAuthorization(client)).pathname).toBe('/connect');
});
