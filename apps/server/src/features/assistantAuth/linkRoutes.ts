import { zValidator } from '@hono/zod-validator';
import { idSchema } from '@workout-meal-log/domain/fields';
import { Hono } from 'hono';
import { z } from 'zod';

import { createRateLimiter } from '../../http/rateLimiter';
import { rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { requireTier } from '../subscriptions';
import { createConnectCode } from './connectCodes';
import { listLinkedAssistants, revokeAssistant } from './linkedAssistants';

const CODES_PER_USER = { name: 'connect codes', maxCount: 20, windowSec: 3600 };

/** The phone's routes. Listing and revoking stay available after a subscription ends. */
export function createAssistantLinkRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const { database } = services;
  const codesPerUser = createRateLimiter(database, CODES_PER_USER);
  const routes = new Hono<SessionEnvironment>();

  routes.get('/', async (context) =>
    context.json({ assistants: await listLinkedAssistants(database, context.var.userId) }),
  );

  routes.post('/connect-codes', async (context) => {
    const { userId } = context.var;
    await requireTier(services, userId, 'connect');
    await codesPerUser.consume(userId);
    return context.json(await createConnectCode(services, userId));
  });

  routes.delete(
    '/:assistantId',
    zValidator('param', z.object({ assistantId: idSchema }), rejectInvalidRequest),
    async (context) => {
      await revokeAssistant(database, context.var.userId, context.req.valid('param').assistantId);
      return context.json({});
    },
  );

  return routes;
}
