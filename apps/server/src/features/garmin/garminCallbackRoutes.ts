import { zValidator } from '@hono/zod-validator';
import { GARMIN_RETURN_URL } from '@workout-meal-log/domain/garmin';
import { Hono, type MiddlewareHandler } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';

import { ApiError } from '../../http/errors';
import { limitBodySize, rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import { storeWebhook, webhookSchema } from './storeWebhook';

// Garmin's batches of activity details reach about 30 MB.
const MAX_WEBHOOK_SIZE_BYTES = 64_000_000;

function requireWebhookSecret({ garmin }: ServerServices): MiddlewareHandler {
  return async (context, next) => {
    const secret = context.req.param('secret') ?? '';
    if (!garmin || !(await timingSafeEqual(secret, garmin.webhookSecret))) {
      throw new ApiError('notFound', 'No route matches the request');
    }
    await next();
  };
}

/** The routes that Garmin and its consent page call. They need no session. */
export function createGarminCallbackRoutes(services: ServerServices): Hono {
  const routes = new Hono();

  // The browser has no session, so the phone that opened it completes the link.
  routes.get('/callback', (context) =>
    context.redirect(`${GARMIN_RETURN_URL}${new URL(context.req.url).search}`),
  );

  // Garmin repeats a webhook until it receives a success, and never afterwards.
  routes.post(
    '/webhooks/:secret',
    requireWebhookSecret(services),
    limitBodySize(MAX_WEBHOOK_SIZE_BYTES),
    zValidator('json', webhookSchema, rejectInvalidRequest),
    async (context) => {
      await storeWebhook(services.database, context.req.valid('json'));
      return context.json({});
    },
  );

  return routes;
}
