import { createGarminJobHandlers } from '@workout-meal-log/server/src/features/garmin';
import { runDueJobs } from '@workout-meal-log/server/src/jobs/jobWorkers';
import type { ServerServices } from '@workout-meal-log/server/src/services/ServerServices';
import { Hono } from 'hono';
import { z } from 'zod';

import { demoClockSchema } from '../../demo/DemoContext';
import { approveAuthorization, buildFakeRun, sendWebhook } from './fakeGarminActions';
import { getAccount, listCalendarEntries } from './fakeGarminState';
import type { FakeGarmin } from './startFakeGarmin';

/** What a user does at Garmin, for the preview panel and browser tests. */
export function createGarminDevRoutes(services: ServerServices, fakeGarmin: FakeGarmin): Hono {
  const routes = new Hono();

  /** Test servers have no workers, so the webhook's jobs are run here. */
  async function deliverWebhook(requestUrl: string, body: unknown): Promise<void> {
    await sendWebhook(new URL(requestUrl).origin, body);
    await runDueJobs(services, createGarminJobHandlers(services));
  }

  routes.get('/:userId', (context) => {
    const account = getAccount(fakeGarmin.state, context.req.param('userId'));
    return context.json({
      id: account.id,
      isRegistered: account.tokens !== null,
      permissions: account.permissions,
      calendar: listCalendarEntries(account),
    });
  });

  routes.post('/:userId/approvals', async (context) => {
    const authorizationUrl = z.url().parse(await context.req.json());
    return context.json(
      await approveAuthorization(fakeGarmin, authorizationUrl, context.req.param('userId')),
    );
  });

  routes.post('/:userId/runs', async (context) => {
    const userId = context.req.param('userId');
    const run = buildFakeRun(demoClockSchema.parse(await context.req.json()));
    await deliverWebhook(context.req.url, { activityDetails: [{ userId, ...run }] });
    await deliverWebhook(context.req.url, { activities: [{ userId, ...run.summary }] });
    return context.json({});
  });

  routes.put('/:userId/permissions', async (context) => {
    const userId = context.req.param('userId');
    const permissions = z.array(z.string()).parse(await context.req.json());
    getAccount(fakeGarmin.state, userId).permissions = permissions;
    await deliverWebhook(context.req.url, { userPermissionsChange: [{ userId, permissions }] });
    return context.json({});
  });

  routes.delete('/:userId/registration', async (context) => {
    const userId = context.req.param('userId');
    getAccount(fakeGarmin.state, userId).tokens = null;
    await deliverWebhook(context.req.url, { deregistrations: [{ userId }] });
    return context.json({});
  });

  return routes;
}
