import { Hono } from 'hono';

import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { readEntitlements } from './readEntitlements';

export function createEntitlementRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/', async (context) =>
    context.json(await readEntitlements(services, context.var.userId)),
  );

  return routes;
}
