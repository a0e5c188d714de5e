import {
  grantConsent,
  postMcpRequest,
} from '@workout-meal-log/test/support/assistant/linkAssistant';
import {
  exchangeCode,
  getRedirectUrl,
  readTokens,
  requestAuthorization,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { expect } from 'vitest';

test('returns the state and the issuer with the code', async ({ subscriber, consentUrl }) => {
  const callbackUrl = await grantConsent(subscriber, consentUrl);

  expect(Object.fromEntries(callbackUrl.searchParams)).toMatchObject({
    state: 'test-state',
    iss: subscriber.apiUrl,
  });
});

test.for([
  ['no PKCE', { code_challenge: undefined, code_challenge_method: undefined }, 'invalid_request'],
  ['plain PKCE', { code_challenge_method: 'plain' }, 'invalid_request'],
  ['an unknown scope', { scope: 'admin' }, 'invalid_scope'],
  ['another resource', { resource: 'https://other.test/mcp' }, 'invalid_target'],
] as const)('returns an error and the issuer for %s', async ([, overrides, error], { client }) => {
  const callbackUrl = await requestAuthorization(client, overrides);

  expect(Object.fromEntries(callbackUrl.searchParams)).toMatchObject({ error, iss: client.apiUrl });
});

test.for([
  ['an unknown client', { client_id: 'unknown' }],
  ['an inexact redirect URI', { redirect_uri: 'https://assistant.test/callback/other' }],
] as const)('shows its own error page for %s', async ([, overrides], { client }) => {
  const { origin, pathname } = await requestAuthorization(client, overrides);

  expect(`${origin}${pathname}`).toBe(`${client.apiUrl}/connect/error`);
});

test.for([
  ['names no resource', { resource: undefined }],
  ['prompts for consent', { prompt: 'consent' }],
  ['prompts for login', { prompt: 'login' }],
] as const)('links a client that %s', async ([, overrides], { subscriber, client }) => {
  const callbackUrl = await grantConsent(subscriber, await requestAuthorization(client, overrides));

  const { accessToken } = await readTokens(await exchangeCode(client, callbackUrl));

  expect((await postMcpRequest(client.apiUrl, accessToken)).status).toBe(200);
});

test('does not accept a phone token in place of consent', async ({ subscriber, consentUrl }) => {
  await grantConsent(subscriber, consentUrl);

  const response = await fetch(`${subscriber.apiUrl}/oauth2/authorize${consentUrl.search}`, {
    headers: { Authorization: `Bearer ${subscriber.session.token}` },
    redirect: 'manual',
  });

  expect(getRedirectUrl(response).pathname).toBe('/connect');
});

test('accepts a POST that has a cookie and no Origin', async ({ server }) => {
  const response = await fetch(`${server.url}/oauth2/register`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Cookie: 'loadBalancer=1' },
    body: JSON.stringify({ redirect_uris: ['https://assistant.test/callback'] }),
  });

  expect(response.status).toBe(201);
});

test.for([
  ['POST', '/oauth2/consent'],
  ['POST', '/oauth2/delete-consent'],
  ['POST', '/oauth2/create-client'],
  ['POST', '/oauth2/introspect'],
  ['GET', '/oauth2/userinfo'],
  ['GET', '/get-session'],
  ['POST', '/sign-up/email'],
  ['POST', '/delete-user'],
] as const)('does not serve the library endpoint %s %s', async ([method, path], { server }) => {
  const response = await fetch(`${server.url}${path}`, { method });

  expect(await response.json()).toMatchObject({ code: 'notFound' });
});
