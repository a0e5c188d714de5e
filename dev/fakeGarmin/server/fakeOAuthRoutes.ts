import { hash, randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { z } from 'zod';

import {
  FAKE_GARMIN_CREDENTIALS,
  type FakeGarminAccount,
  type FakeGarminState,
  getAccount,
  recordRequest,
} from './fakeGarminState';

const ACCESS_TOKEN_LIFETIME_SEC = 86_400;
const REFRESH_TOKEN_LIFETIME_SEC = 7_776_000;

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(FAKE_GARMIN_CREDENTIALS.clientId),
  redirect_uri: z.url(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
  state: z.string(),
  /** Stands in for signing in to Garmin and approving. */
  account: z.string(),
});

const clientSchema = z.object({
  client_id: z.literal(FAKE_GARMIN_CREDENTIALS.clientId),
  client_secret: z.literal(FAKE_GARMIN_CREDENTIALS.clientSecret),
});

type TokenRequest = Partial<Record<string, string>>;

/** A code and a refresh token each work once. */
export function createFakeOAuthRoutes(state: FakeGarminState): Hono {
  const authorizationsByCode = new Map<string, z.infer<typeof authorizationSchema>>();
  const routes = new Hono();

  function redeemCode({
    code = '',
    code_verifier = '',
    redirect_uri,
  }: TokenRequest): FakeGarminAccount | undefined {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    if (authorization?.code_challenge !== hash('sha256', code_verifier, 'base64url'))
      return undefined;
    return authorization.redirect_uri === redirect_uri
      ? getAccount(state, authorization.account)
      : undefined;
  }

  function findAccount(request: TokenRequest): FakeGarminAccount | undefined {
    if (request.grant_type === 'authorization_code') return redeemCode(request);
    const accounts = [...state.accountsById.values()];
    return accounts.find(({ tokens }) => tokens && tokens.refreshToken === request.refresh_token);
  }

  routes.get('/authorize', (context) => {
    const authorization = authorizationSchema.parse(context.req.query());
    const code = randomUUID();
    authorizationsByCode.set(code, authorization);
    const query = new URLSearchParams({ code, state: authorization.state });
    return context.redirect(`${authorization.redirect_uri}?${query.toString()}`);
  });

  routes.post('/token', async (context) => {
    const request = Object.fromEntries(new URLSearchParams(await context.req.text()));
    if (!clientSchema.safeParse(request).success)
      return context.json({ error: 'invalid_client' }, 401);

    const account = findAccount(request);
    if (!account) return context.json({ error: 'invalid_grant' }, 400);

    const failure = recordRequest(account, 'POST /oauth/token');
    if (failure) return new Response(null, { status: failure.status });

    account.tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    return context.json({
      token_type: 'bearer',
      access_token: account.tokens.accessToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SEC,
      refresh_token: account.tokens.refreshToken,
      refresh_token_expires_in: REFRESH_TOKEN_LIFETIME_SEC,
    });
  });

  return routes;
}
