import { zValidator } from '@hono/zod-validator';
import {
  garminConsentsSchema,
  garminLinkRequestSchema,
  type GarminStatus,
} from '@workout-meal-log/domain/garmin';
import { Hono } from 'hono';

import { LockTimeoutError } from '../../database/advisoryLock';
import { ApiError } from '../../http/errors';
import { createRateLimiter } from '../../http/rateLimiter';
import { rejectInvalidRequest } from '../../http/validation';
import { enqueueJobs } from '../../jobs/jobQueue';
import { GarminError } from '../../services/GarminServices';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { startAuthorization } from './link/authorization';
import { checkLink } from './link/checkLink';
import { disconnectGarmin } from './link/disconnectGarmin';
import { linkGarmin } from './link/linkGarmin';
import { readLink, updateLink } from './link/linkQueries';

// Each link or sync costs requests to Garmin, whose quota all users share.
const REQUESTS_PER_USER = { name: 'garminRequests', maxCount: 30, windowSec: 3600 };

// One consent at a time, so that a phone with an outdated status cannot restore the other.
const consentChangeSchema = garminConsentsSchema
  .partial()
  .refine((consents) => Object.keys(consents).length > 0, 'Expected at least one consent');

/** Every route but `/authorizations` answers with the `GarminStatus` after its change. */
export function createGarminRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const { database, garmin, logger } = services;
  const requestsPerUser = createRateLimiter(database, REQUESTS_PER_USER);
  const routes = new Hono<SessionEnvironment>();

  async function readStatus(userId: string): Promise<GarminStatus> {
    return { isConfigured: garmin !== null, link: await readLink(database, userId) };
  }

  routes.onError((error) => {
    if (!(error instanceof GarminError || error instanceof LockTimeoutError)) throw error;
    logger.warn({ error }, 'Garmin request failed');
    return new ApiError('garminUnavailable', 'The request to Garmin failed').toResponse();
  });

  routes.get('/', async (context) => context.json(await readStatus(context.var.userId)));

  routes.post('/authorizations', async (context) => {
    const { userId } = context.var;
    await requestsPerUser.consume(userId);
    return context.json({ authorizationUrl: await startAuthorization(services, userId) });
  });

  routes.post(
    '/link',
    zValidator('json', garminLinkRequestSchema, rejectInvalidRequest),
    async (context) => {
      const { userId } = context.var;
      await linkGarmin(services, userId, context.req.valid('json'));
      return context.json(await readStatus(userId));
    },
  );

  routes.delete('/link', async (context) => {
    const { userId } = context.var;
    await disconnectGarmin(services, userId);
    return context.json(await readStatus(userId));
  });

  routes.put(
    '/consents',
    zValidator('json', consentChangeSchema, rejectInvalidRequest),
    async (context) => {
      const { userId } = context.var;
      await updateLink(database, userId, context.req.valid('json'));
      await enqueueJobs(database, 'syncGarminWorkouts', [userId]);
      return context.json(await readStatus(userId));
    },
  );

  routes.post('/syncs', async (context) => {
    const { userId } = context.var;
    await requestsPerUser.consume(userId);
    await checkLink(services, userId);
    return context.json(await readStatus(userId));
  });

  return routes;
}
