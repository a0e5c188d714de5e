import { createGarminClient } from '@workout-meal-log/server/src/adapters/garmin/garminClient';
import type { GarminClient } from '@workout-meal-log/server/src/services/GarminServices';
import { Hono } from 'hono';

import { startLoopbackServer } from '../../server/startLoopbackServer';
import { FAKE_GARMIN_CREDENTIALS, type FakeGarminState, recordRequest } from './fakeGarminState';
import { createFakeOAuthRoutes } from './fakeOAuthRoutes';
import { type AccountEnvironment, createFakeTrainingRoutes } from './fakeTrainingRoutes';

export interface FakeGarmin {
  url: string;
  state: FakeGarminState;
  /** The production client, with this stand-in's addresses. */
  client: GarminClient;
  stop: () => Promise<void>;
}

function createFakeApiRoutes(state: FakeGarminState): Hono<AccountEnvironment> {
  const routes = new Hono<AccountEnvironment>();

  routes.use(async (context, next) => {
    const authorization = context.req.header('Authorization');
    const account = [...state.accountsById.values()].find(
      ({ tokens }) => tokens && authorization === `Bearer ${tokens.accessToken}`,
    );
    if (!account) return context.body(null, 401);

    context.set('account', account);
    const failure = recordRequest(account, `${context.req.method} ${context.req.path}`);
    if (!failure || failure.isApplied) await next();
    if (failure) context.res = new Response(null, { status: failure.status });
    return context.res;
  });

  routes.get('/wellness-api/rest/user/id', (context) =>
    context.json({ userId: context.var.account.id }),
  );
  routes.get('/wellness-api/rest/user/permissions', (context) =>
    context.json({ permissions: context.var.account.permissions }),
  );
  routes.delete('/wellness-api/rest/user/registration', (context) => {
    context.var.account.tokens = null;
    return context.body(null, 204);
  });
  routes.route('/', createFakeTrainingRoutes(state));

  return routes;
}

/** Serves Garmin's OAuth, user and training endpoints from memory, on a free loopback port. */
export async function startFakeGarmin(publicUrl: string): Promise<FakeGarmin> {
  const state: FakeGarminState = { accountsById: new Map(), scheduleResponse: 'number' };
  const app = new Hono();
  app.route('/oauth', createFakeOAuthRoutes(state));
  app.route('/', createFakeApiRoutes(state));

  const { url, stop } = await startLoopbackServer(app);
  const client = createGarminClient({
    ...FAKE_GARMIN_CREDENTIALS,
    publicUrl,
    apiUrl: url,
    authorizationUrl: `${url}/oauth/authorize`,
    tokenUrl: `${url}/oauth/token`,
  });
  return { url, state, client, stop };
}
