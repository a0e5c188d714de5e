import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { requestConnectCode } from '@workout-meal-log/test/support/assistant/assistantClient';
import {
  type ClientOptions,
  registerClient,
  requestAuthorization,
  submitConnectCode,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { expect } from 'vitest';

const HOST_WARNING = 'We don’t know this address.';

async function readPage(url: URL) {
  const response = await fetch(url);
  return response.text();
}

async function readConsentPage(apiUrl: string, options: ClientOptions) {
  return readPage(await requestAuthorization(await registerClient(apiUrl, options)));
}

test('escapes the client’s name', async ({ server }) => {
  const page = await readConsentPage(server.url, { name: '<b>Tom & Co</b>' });

  expect(page).toContain('<bdi>&lt;b&gt;Tom &amp; Co&lt;/b&gt;</bdi>');
});

test('escapes a rejected code', async ({ consentUrl }) => {
  const response = await submitConnectCode(consentUrl, '"><b>');

  expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test.for(['https://claude.ai.assistant.test/callback', 'editor://claude.ai/callback'])(
  'warns about a client named Claude that redirects to %s',
  async (redirectUri, { server }) => {
    const page = await readConsentPage(server.url, { name: 'Claude', redirectUri });

    expect(page).toContain(HOST_WARNING);
  },
);

test('does not warn about the host of a known assistant', async ({ server }) => {
  const redirectUri = 'https://claude.ai/api/mcp/auth_callback';

  const page = await readConsentPage(server.url, { redirectUri });

  expect(page).toContain('<b>claude.ai</b>');
  expect(page).not.toContain(HOST_WARNING);
});

test('lists only the requested permissions', async ({ client }) => {
  const page = await readPage(await requestAuthorization(client, { scope: 'log:read' }));

  expect(page).toContain('Read your log');
  expect(page).not.toContain('Add, edit and delete entries');
});

test('refuses an edited query', async ({ subscriber, consentUrl }) => {
  consentUrl.searchParams.set('redirect_uri', 'https://other.test/callback');

  const response = await submitConnectCode(consentUrl, await requestConnectCode(subscriber));

  expect(response.status).toBe(400);
});

test('expires after 30 minutes', async ({ consentUrl }) => {
  advanceDate(31 * MS_PER_MINUTE);

  expect(await readPage(consentUrl)).toContain('This page has expired');
});

test('gives the browser no session', async ({ subscriber, consentUrl }) => {
  const response = await submitConnectCode(consentUrl, await requestConnectCode(subscriber));

  expect(response.status).toBe(303);
  expect(response.headers.getSetCookie()).toEqual([]);
});

test('forbids framing, caching and other hosts’ resources', async ({ consentUrl }) => {
  const response = await fetch(consentUrl);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  });
});
