import { test } from '@workout-meal-log/test/support/serverTest';
import { requestSignOut } from '@workout-meal-log/test/support/testUser';
import { uniq } from 'es-toolkit';
import { expect } from 'vitest';

import { createServer } from './createServer';

test('refuses a missing token on every route but the public ones', async ({ server }) => {
  const routes = createServer(server.services).routes.filter(({ method }) => method !== 'ALL');
  const publicRoutes: string[] = [];

  for (const { method, path } of routes) {
    const response = await fetch(`${server.url}${path}`, { method, redirect: 'manual' });
    if (response.status !== 401) publicRoutes.push(`${method} ${path}`);
  }

  expect(uniq(publicRoutes)).toEqual([
    'GET /health',
    'POST /api/sign-in/email-code',
    'POST /api/sign-in/email',
    'POST /api/sign-in/apple-nonce',
    'POST /api/sign-in/apple',
    'POST /api/account/status',
    'POST /api/account/apple-notifications',
    'POST /api/store-notifications/apple',
    'POST /api/store-notifications/google',
    'GET /garmin/callback',
    'POST /garmin/webhooks/:secret',
    'GET /.well-known/oauth-protected-resource/mcp',
    'GET /.well-known/oauth-protected-resource',
    'GET /.well-known/oauth-authorization-server',
    'POST /oauth2/register',
    'GET /oauth2/authorize',
    'POST /oauth2/token',
    'POST /oauth2/revoke',
    'GET /connect/assets/inter.woff2',
    'GET /connect/assets/:fileName',
    'GET /connect/error',
    'GET /connect',
    'POST /connect',
  ]);
});

test('refuses the unsigned token that the database stores', async ({ server, user }) => {
  const [storedToken] = user.session.token.split('.');
  const headers = { Authorization: `Bearer ${String(storedToken)}` };

  const response = await fetch(`${server.url}/api/changes?cursor=0`, { headers });

  expect(response.status).toBe(401);
});

test('refuses a token after sign-out', async ({ user }) => {
  await requestSignOut(user);

  await expect(user.pullPage()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('names the limit when a request body is too large', async ({ server, user }) => {
  const response = await createServer(server.services).request('/api/changes', {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify('x'.repeat(8_000_000)),
  });

  expect(await response.json()).toEqual({
    code: 'payloadTooLarge',
    message: 'Request body must be at most 8000000 bytes',
  });
});
