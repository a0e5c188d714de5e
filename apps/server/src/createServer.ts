import { MAX_PAGE_SIZE_BYTES } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { createAccountRoutes, createPublicAccountRoutes } from './features/account';
import { createAssistantLinkRoutes, createAssistantRoutes } from './features/assistantAuth';
import {
  createAuth,
  createSessionRoutes,
  createSignInRoutes,
  requireSession,
} from './features/auth';
import { createCoachRoutes } from './features/coach';
import { createGarminCallbackRoutes, createGarminRoutes } from './features/garmin';
import { createPhotoRoutes } from './features/photos';
import { createEntitlementRoutes, createStoreNotificationRoutes } from './features/subscriptions';
import { createSyncRoutes } from './features/sync';
import { ApiError, createErrorHandler } from './http/errors';
import { logRequests } from './http/logRequests';
import { limitBodySize } from './http/validation';
import type { ServerServices } from './services/ServerServices';

export function createServer(services: ServerServices): Hono {
  const auth = createAuth(services);
  const app = new Hono();

  // An assistant can open the consent page as a popup, which must keep its opener.
  app.use(logRequests(services.logger), secureHeaders({ crossOriginOpenerPolicy: false }));
  app.onError(createErrorHandler(services.logger));
  app.notFound(() => new ApiError('notFound', 'No route matches the request').toResponse());

  app.get('/health', async (context) => {
    await services.database.execute('select 1');
    return context.json({ status: 'ok' });
  });
  app.route('/api/sign-in', createSignInRoutes(auth, services));
  app.route('/api/account', createPublicAccountRoutes(services));
  app.route('/api/store-notifications', createStoreNotificationRoutes(services));
  app.route('/garmin', createGarminCallbackRoutes(services));
  app.route('/', createAssistantRoutes(services));

  // Every route below this line needs a session.
  app.use('/api/*', requireSession(auth, services));
  // The photo routes set their own, larger body limit.
  app.route('/api/photos', createPhotoRoutes(services));
  app.use('/api/*', limitBodySize(MAX_PAGE_SIZE_BYTES));
  app.route('/api/session', createSessionRoutes(auth));
  app.route('/api/account', createAccountRoutes(services));
  app.route('/api/changes', createSyncRoutes(services));
  app.route('/api/entitlements', createEntitlementRoutes(services));
  app.route('/api/coach', createCoachRoutes(services));
  app.route('/api/garmin', createGarminRoutes(services));
  app.route('/api/assistants', createAssistantLinkRoutes(services));

  return app;
}
