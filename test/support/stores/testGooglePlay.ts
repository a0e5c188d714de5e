import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { DEV_BUNDLE_ID } from '@workout-meal-log/dev/devAppConfig';
import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import type { GooglePlayConfig } from '@workout-meal-log/server/src/adapters/store/googlePlayVerifier';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN = 'test-access-token';
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://api.example.com/api/store-notifications/google',
  email: 'push@example.com',
  email_verified: true,
};

interface PlayState {
  /** By purchase token. `outage` makes the request for that token fail. */
  purchases: Map<string, object | 'outage'>;
  acknowledgedTokens: string[];
}

export interface TestGooglePlay extends PlayState {
  config: GooglePlayConfig;
  /** `claims` and `key` override those of a valid token. */
  signPushToken: (claims?: JWTPayload, key?: KeyObject) => Promise<string>;
  stop: () => Promise<void>;
}

function createPurchaseRoutes({ purchases, acknowledgedTokens }: PlayState): Hono {
  const routes = new Hono();
  routes.use(bearerAuth({ token: ACCESS_TOKEN }));
  routes.get('/subscriptionsv2/tokens/:token', (context) => {
    const purchase = purchases.get(context.req.param('token'));
    if (!purchase) return context.json({ error: { code: 400, message: 'Invalid Value' } }, 400);
    if (purchase === 'outage') return context.json({ error: { code: 503 } }, 503);
    return context.json(purchase);
  });
  routes.post('/subscriptions/:productId/tokens/:call', (context) => {
    acknowledgedTokens.push(context.req.param('call').replace(':acknowledge', ''));
    return context.body(null, 204);
  });
  return routes;
}

function createOAuthRoutes(serviceAccountKey: KeyObject, pushKey: KeyObject): Hono {
  const routes = new Hono();
  routes.get('/certs', (context) => context.json({ keys: [pushKey.export({ format: 'jwk' })] }));
  routes.post('/token', async (context) => {
    const assertion = new URLSearchParams(await context.req.text()).get('assertion');
    await jwtVerify(String(assertion), serviceAccountKey, { audience: context.req.url });
    return context.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' });
  });
  return routes;
}

/** Serves Google's token, key set and subscription endpoints on loopback. */
export async function startTestGooglePlay(): Promise<TestGooglePlay> {
  const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pushKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state: PlayState = { purchases: new Map(), acknowledgedTokens: [] };

  const app = new Hono();
  app.route('/', createOAuthRoutes(serviceAccountKeys.publicKey, pushKeys.publicKey));
  app.route(
    `/androidpublisher/v3/applications/${DEV_BUNDLE_ID}/purchases`,
    createPurchaseRoutes(state),
  );
  const { url, stop } = await startLoopbackServer(app);

  return {
    ...state,
    config: {
      packageName: DEV_BUNDLE_ID,
      serviceAccountEmail: 'server@example.com',
      privateKey: serviceAccountKeys.privateKey,
      pushAccountEmail: PUSH_CLAIMS.email,
      pushAudience: PUSH_CLAIMS.aud,
      apiUrl: url,
      tokenUrl: `${url}/token`,
      keySetUrl: `${url}/certs`,
    },
    signPushToken: (claims, key = pushKeys.privateKey) =>
      new SignJWT({ ...PUSH_CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(key),
    stop,
  };
}
