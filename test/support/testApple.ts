import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { DEV_BUNDLE_ID } from '@workout-meal-log/dev/devAppConfig';
import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import type { AppleTokenConfig } from '@workout-meal-log/server/src/adapters/account/appleTokenClient';
import { attemptAsync } from 'es-toolkit';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';

const CLIENT = {
  bundleId: DEV_BUNDLE_ID,
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
};

type Form = Record<string, string>;

interface AppleState {
  isDown: boolean;
  revokedTokens: string[];
}

interface TestApple {
  state: AppleState;
  config: AppleTokenConfig;
  stop: () => Promise<void>;
}

async function isValidClient(form: Form, publicKey: KeyObject): Promise<boolean> {
  const [, secret] = await attemptAsync(() =>
    jwtVerify(String(form.client_secret), publicKey, {
      algorithms: ['ES256'],
      issuer: CLIENT.teamId,
      subject: CLIENT.bundleId,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }),
  );
  return secret?.protectedHeader.kid === CLIENT.keyId && form.client_id === CLIENT.bundleId;
}

/**
 * Serves Apple's token and revoke endpoints on loopback. An authorization code is an identity
 * token, and its refresh token is `refresh-` followed by that code.
 */
export async function startTestApple(): Promise<TestApple> {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state: AppleState = { isDown: false, revokedTokens: [] };
  const app = new Hono();

  app.use(async (context, next) => {
    if (state.isDown) return context.text('Service Unavailable', 503);
    if (await isValidClient(await context.req.parseBody<Form>(), publicKey)) return next();
    return context.json({ error: 'invalid_client' }, 400);
  });
  app.post('/auth/token', async (context) => {
    const { code, grant_type: grantType } = await context.req.parseBody<Form>();
    if (!code || grantType !== 'authorization_code') {
      return context.json({ error: 'invalid_grant' }, 400);
    }
    return context.json({ id_token: code, refresh_token: `refresh-${code}` });
  });
  app.post('/auth/revoke', async (context) => {
    const { token, token_type_hint: tokenType } = await context.req.parseBody<Form>();
    if (token && tokenType === 'refresh_token') state.revokedTokens.push(token);
    return context.body(null);
  });

  const { url, stop } = await startLoopbackServer(app);
  return { state, config: { ...CLIENT, apiUrl: url, privateKey, timeoutMs: 30_000 }, stop };
}
