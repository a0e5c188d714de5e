import { ReadableStream as NodeReadableStream } from 'node:stream/web';

import { zValidator } from '@hono/zod-validator';
import { accountStatusRequestSchema } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';
import { z } from 'zod';

import { createRateLimiter } from '../../http/rateLimiter';
import { limitBodySize, rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { deleteAccount, isAccountDeleted } from './deletion/deleteAccount';
import { handleAppleNotification } from './deletion/handleAppleNotification';
import { streamExport } from './export/streamExport';

const MAX_BODY_SIZE_BYTES = 16_000;
const EXPORTS_PER_USER = { name: 'exports', maxCount: 20, windowSec: 3600 };

const appleNotificationSchema = z.object({ payload: z.string() });

export function createAccountRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const exportsPerUser = createRateLimiter(services.database, EXPORTS_PER_USER);
  const routes = new Hono<SessionEnvironment>();

  routes.get('/export', async (context) => {
    const { userId } = context.var;
    await exportsPerUser.consume(userId);
    // It is the global class, but only Node's typings declare `from`.
    const body = NodeReadableStream.from(streamExport(services, userId)) as ReadableStream;
    return context.body(body, 200, {
      'Content-Type': 'application/zip',
      // Without this header, the Node adapter ends the response normally after an early failure.
      'Transfer-Encoding': 'chunked',
    });
  });

  routes.delete('/', async (context) => {
    await deleteAccount(services, context.var.userId);
    return context.json({});
  });

  return routes;
}

/** These routes need no session. */
export function createPublicAccountRoutes(services: ServerServices): Hono {
  const routes = new Hono();

  routes.post(
    '/status',
    limitBodySize(MAX_BODY_SIZE_BYTES),
    zValidator('json', accountStatusRequestSchema, rejectInvalidRequest),
    async (context) => {
      const { userId } = context.req.valid('json');
      return context.json({ isDeleted: await isAccountDeleted(services.database, userId) });
    },
  );

  routes.post(
    '/apple-notifications',
    limitBodySize(MAX_BODY_SIZE_BYTES),
    zValidator('json', appleNotificationSchema, rejectInvalidRequest),
    async (context) => {
      await handleAppleNotification(services, context.req.valid('json').payload);
      return context.json({});
    },
  );

  return routes;
}
