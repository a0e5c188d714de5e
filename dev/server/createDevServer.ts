import { TIERS } from '@workout-meal-log/domain/api';
import { createServer } from '@workout-meal-log/server/src/createServer';
import {
  createAuth,
  createSignInCode,
  signInWithEmailCode,
} from '@workout-meal-log/server/src/features/auth';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { demoClockSchema } from '../demo/DemoContext';
import { seedDemoHistory } from '../demo/seedDemoHistory';
import { createGarminDevRoutes } from '../fakeGarmin/server/createGarminDevRoutes';
import type { DevServices } from './createDevServices';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const sessionRequestSchema = z.object({
  email: z.email(),
  /** Seeds an empty account with history up to this time. */
  demo: demoClockSchema.optional(),
});

export type DevSessionRequest = z.infer<typeof sessionRequestSchema>;

/** The routes through which the preview panel and tests control the fakes. */
function createDevRoutes(services: DevServices): Hono {
  const auth = createAuth(services);
  const routes = new Hono();

  routes.post('/sessions', async (context) => {
    const { email, demo } = sessionRequestSchema.parse(await context.req.json());
    const code = await createSignInCode(auth, email, services);
    const session = await signInWithEmailCode(auth, { email, code }, services);
    if (demo) await seedDemoHistory(services, session.userId, demo);
    return context.json(session);
  });

  routes.get('/sent-codes', (context) => context.json(services.sentCodes));

  routes.put('/users/:userId/tier', async (context) => {
    const tier = z.enum(TIERS).parse(await context.req.json());
    await services.entitlements.grantTier(context.req.param('userId'), tier);
    return context.json({});
  });

  routes.put('/users/:userId/trial-messages-used', async (context) => {
    const usedCount = z.int().parse(await context.req.json());
    await services.entitlements.setTrialMessagesUsed(context.req.param('userId'), usedCount);
    return context.json({});
  });

  routes.get('/apple-identity-token/:nonce', async (context) => {
    const identityToken = await services.appleIssuer.signIdentityToken({
      sub: 'preview-apple-user',
      email: 'apple@example.com',
      email_verified: true,
      nonce: context.req.param('nonce'),
    });
    return context.json(identityToken);
  });

  routes.route('/garmin-accounts', createGarminDevRoutes(services, services.fakeGarmin));

  return routes;
}

/** The real server plus the dev routes, which need no sign-in: serve it on loopback only. */
export function createDevServer(services: DevServices): Hono {
  const server = createServer(services);
  const app = new Hono();
  app.use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }));
  app.route('/dev', createDevRoutes(services));
  app.all('*', (context) => server.fetch(context.req.raw, context.env));
  return app;
}
