import { zValidator } from '@hono/zod-validator';
import { pushRequestSchema, syncCursorSchema } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { assertCursorIsCurrent } from './assertCursorIsCurrent';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

export function createSyncRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.post('/', zValidator('json', pushRequestSchema, rejectInvalidRequest), async (context) => {
    const request = context.req.valid('json');
    await assertCursorIsCurrent(services.database, context.var.userId, request);
    return context.json(await pushChanges(services, context.var.userId, request));
  });

  routes.get(
    '/',
    compress(),
    zValidator('query', syncCursorSchema, rejectInvalidRequest),
    async (context) => {
      const request = context.req.valid('query');
      await assertCursorIsCurrent(services.database, context.var.userId, request);
      return context.json(await pullChanges(services.database, context.var.userId, request.cursor));
    },
  );

  return routes;
}
