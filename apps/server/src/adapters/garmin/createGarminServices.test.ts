import { FAKE_GARMIN_CREDENTIALS } from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminState';
import { startFakeGarmin } from '@workout-meal-log/dev/fakeGarmin/server/startFakeGarmin';
import { expect, onTestFinished, test } from 'vitest';

import { createGarminServices, garminEnvironmentSchema } from './createGarminServices';

const PUBLIC_URL = 'https://example.com';

function createClient(variables: Record<string, string>) {
  return createGarminServices({ ...garminEnvironmentSchema.parse(variables), PUBLIC_URL }).garmin;
}

async function startClient(clientSecret = FAKE_GARMIN_CREDENTIALS.clientSecret) {
  const { url, stop } = await startFakeGarmin(PUBLIC_URL);
  onTestFinished(() => stop());
  return createClient({
    GARMIN_CLIENT_ID: FAKE_GARMIN_CREDENTIALS.clientId,
    GARMIN_CLIENT_SECRET: clientSecret,
    GARMIN_WEBHOOK_SECRET: FAKE_GARMIN_CREDENTIALS.webhookSecret,
    GARMIN_AUTHORIZATION_URL: `${url}/oauth/authorize`,
    GARMIN_TOKEN_URL: `${url}/oauth/token`,
    GARMIN_API_URL: url,
  });
}

test('creates no client without credentials', () => {
  expect(createClient({})).toBeNull();
});

test('names the credentials that are missing beside one that is set', () => {
  const { error } = garminEnvironmentSchema.safeParse({ GARMIN_CLIENT_ID: 'client' });

  expect(error?.issues.flatMap(({ path }) => path)).toEqual([
    'GARMIN_CLIENT_SECRET',
    'GARMIN_WEBHOOK_SECRET',
  ]);
});

test('asks Garmin to redirect to PUBLIC_URL', async () => {
  const client = await startClient();

  const url = new URL(String(client?.getAuthorizationUrl({ state: 's', codeChallenge: 'c' })));

  expect(url.searchParams.get('redirect_uri')).toBe('https://example.com/garmin/callback');
});

test('reports a wrong client secret as an outage, not as an invalid token', async () => {
  const client = await startClient('wrong');

  await expect(client?.refreshTokens('token')).rejects.toMatchObject({ reason: 'unavailable' });
});
