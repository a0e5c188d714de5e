import { zValidator } from '@hono/zod-validator';
import { receiptSchema } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';

import { ApiError } from '../../http/errors';
import { createRateLimiter } from '../../http/rateLimiter';
import { rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { readEntitlements } from './readEntitlements';
import { syncSubscription } from './syncSubscription';

// Each receipt costs a request to a store, whose quota all users share.
const RECEIPTS_PER_USER = { name: 'receipts', maxCount: 60, windowSec: 3600 };

export function createEntitlementRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const receiptsPerUser = createRateLimiter(services.database, RECEIPTS_PER_USER);
  const routes = new Hono<SessionEnvironment>();

  routes.get('/', async (context) =>
    context.json(await readEntitlements(services, context.var.userId)),
  );

  routes.post(
    '/receipts',
    zValidator('json', receiptSchema, rejectInvalidRequest),
    async (context) => {
      const { userId } = context.var;
      await receiptsPerUser.consume(userId);
      const ownerId = await syncSubscription(services, context.req.valid('json'), userId);
      if (ownerId !== userId) {
        throw new ApiError(
          'purchaseRejected',
          'purchaseToken is not a subscription of this account',
        );
      }
      return context.json(await readEntitlements(services, userId));
    },
  );

  return routes;
}
