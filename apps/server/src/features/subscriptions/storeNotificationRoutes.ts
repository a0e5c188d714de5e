import { zValidator } from '@hono/zod-validator';
import { STORE_NAMES } from '@workout-meal-log/domain/api';
import { Hono } from 'hono';
import { z } from 'zod';

import { limitBodySize } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import { callStore } from './callStore';
import { syncSubscription } from './syncSubscription';

const MAX_BODY_SIZE_BYTES = 100_000;

/** These routes need no session. A store repeats a notification until it receives a success. */
export function createStoreNotificationRoutes(services: ServerServices): Hono {
  const routes = new Hono();
  routes.use(limitBodySize(MAX_BODY_SIZE_BYTES));

  for (const store of STORE_NAMES) {
    routes.post(`/${store}`, zValidator('json', z.unknown()), async (context) => {
      const purchaseToken = await callStore(services, store, (verifier) =>
        verifier.verifyNotification({
          body: context.req.valid('json'),
          authorizationHeader: context.req.header('Authorization'),
        }),
      );
      if (purchaseToken !== null) await syncSubscription(services, { store, purchaseToken }, null);
      return context.json({});
    });
  }

  return routes;
}
