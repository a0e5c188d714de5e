import { grantConsent } from '@workout-meal-log/test/support/assistant/linkAssistant';
import {
  exchangeCode,
  requestAuthorization,
} from '@workout-meal-log/test/support/assistant/oauthRequests';
import { test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { expect } from 'vitest';

test.for([
  { path: '/oauth2/register', contentType: 'application/json', expectedStatus: 400 },
  { path: '/oauth2/token', contentType: 'application/json', expectedStatus: 415 },
  { path: '/oauth2/token', contentType: 'application/x-www-form-urlencoded', expectedStatus: 400 },
  { path: '/oauth2/revoke', contentType: 'application/x-www-form-urlencoded', expectedStatus: 400 },
])(
  'answers $expectedStatus to malformed $contentType at $path',
  async ({ path, contentType, expectedStatus }, { server }) => {
    const headers = { 'Content-Type': contentType };

    const response = await fetch(`${server.url}${path}`, { method: 'POST', headers, body: '{' });

    expect(response.status).toBe(expectedStatus);
  },
);

test.for(['client_id', 'redirect_uri', 'resource', 'scope'])(
  'refuses an authorization with a NUL character in %s',
  async (parameterName, { client }) => {
    const url = await requestAuthorization(client, { [parameterName]: 'https://other.test/a\0b' });

    expect(url.searchParams.has('error')).toBe(true);
  },
);

test.for(['client_id', 'code', 'resource'])(
  'refuses a code exchange with a NUL character in %s',
  async (parameterName, { subscriber, client, consentUrl }) => {
    const callbackUrl = await grantConsent(subscriber, consentUrl);

    const response = await exchangeCode(client, callbackUrl, {
      [parameterName]: 'https://other.test/a\0b',
    });

    expect(await response.json()).toHaveProperty('error');
  },
);

test('answers a malformed consent form with the error page', async ({ consentUrl }) => {
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

  const response = await fetch(consentUrl, { method: 'POST', headers, body: '{' });

  expect(await response.text()).toContain('This link doesn’t work');
});

test('serves no file from outside the asset directory', async ({ server }) => {
  const response = await fetch(`${server.url}/connect/assets/..%2FpageLayout.ts`);

  expect(response.status).toBe(404);
});
