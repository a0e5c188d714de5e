import { zValidator } from '@hono/zod-validator';
import { pullRequestSchema, pushRequestSchema } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

export function createSyncRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.post('/', zValidator('json', pushRequestSchema, rejectInvalidRequest), async (context) => {
    const request = context.req.valid('json');
    return context.json(await pushChanges(services, context.var.userId, request));
  });

  routes.get(
    '/',
    compress(),
    zValidator('query', pullRequestSchema, rejectInvalidRequest),
    async (context) => {
      const { cursor } = context.req.valid('query');
      return context.json(await pullChanges(services.database, context.var.userId, cursor));
    },
  );

  return routes;
}
