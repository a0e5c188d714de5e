import type { EntitlementsResponse } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';

import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';

export function createEntitlementRoutes({
  entitlements,
}: ServerServices): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/', async (context) => {
    const response: EntitlementsResponse = { tier: await entitlements.getTier(context.var.userId) };
    return context.json(response);
  });

  return routes;
}
