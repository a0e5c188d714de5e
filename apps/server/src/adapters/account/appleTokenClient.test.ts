import { once } from 'node:events';

import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import { startTestApple } from '@workout-meal-log/test/support/testApple';
import { Hono } from 'hono';
import { UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createAppleTokenClient } from './appleTokenClient';

const apple = await startTestApple();
afterAll(() => apple.stop());

test('exchanges a code for the refresh token of its Apple account', async () => {
  const code = new UnsecuredJWT({ sub: 'apple-user' }).encode();

  const grant = await createAppleTokenClient(apple.config).exchangeCode(code);

  expect(grant).toEqual({ appleUserId: 'apple-user', refreshToken: `refresh-${code}` });
});

test('revokes a refresh token', async () => {
  await createAppleTokenClient(apple.config).revokeToken('token-1');

  expect(apple.state.revokedTokens).toEqual(['token-1']);
});

test('rejects with the cause when Apple refuses the client secret', async () => {
  const client = createAppleTokenClient({ ...apple.config, teamId: 'OTHERTEAM1' });

  await expect(client.revokeToken('token-2')).rejects.toThrow('invalid_client');
});

test('rejects when Apple does not answer within the timeout', async () => {
  const app = new Hono();
  app.use(async ({ req: request }) => {
    await once(request.raw.signal, 'abort');
    return new Response();
  });
  const { url, stop } = await startLoopbackServer(app);
  onTestFinished(() => stop());
  const config = { ...apple.config, apiUrl: url, timeoutMs: 50 };

  await expect(createAppleTokenClient(config).revokeToken('token-3')).rejects.toThrow('timeout');
});
