import { randomUUID } from 'node:crypto';

import {
  approveAuthorization,
  sendWebhook,
} from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminActions';
import {
  getAccount,
  listCalendarEntries,
} from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminState';
import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import {
  garminAuthorizationSchema,
  type GarminConsents,
  type GarminLinkRequest,
  garminStatusSchema,
} from '@workout-meal-log/domain/garmin';
import { createGarminJobHandlers } from '@workout-meal-log/server/src/features/garmin';
import { runDueJobs } from '@workout-meal-log/server/src/jobs/jobWorkers';
import type { ServerServices } from '@workout-meal-log/server/src/services/ServerServices';

import { buildChange } from '../builders/changes';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

const DEFAULT_CONSENTS: GarminConsents = { allowsSendingWorkouts: true, allowsAiAccess: false };

export type GarminUser = ReturnType<typeof createGarminUser>;

export function runGarminJobs(services: ServerServices): Promise<void> {
  return runDueJobs(services, createGarminJobHandlers(services));
}

/** Runs the failed jobs without waiting for their backoff. */
export async function retryGarminJobs(services: ServerServices): Promise<void> {
  await services.database.execute(
    "update pgboss.job set start_after = now() where state = 'retry'",
  );
  await runGarminJobs(services);
}

/** Pairs `user` with an account at the Garmin stand-in. The two are not linked yet. */
export function createGarminUser(
  server: TestServer,
  user: TestUser,
  accountId: string = randomUUID(),
) {
  const { services } = server;
  const account = getAccount(services.fakeGarmin.state, accountId);

  /** Starts a link and approves it at Garmin. Returns the request that completes it. */
  async function approveLink(): Promise<GarminLinkRequest> {
    const { authorizationUrl } = await user.api.request(
      'POST /api/garmin/authorizations',
      garminAuthorizationSchema,
    );
    const { searchParams } = await approveAuthorization(
      services.fakeGarmin,
      authorizationUrl,
      accountId,
    );
    const { code = '', state = '' } = Object.fromEntries(searchParams);
    return { code, state, consents: DEFAULT_CONSENTS };
  }

  function completeLink(request: GarminLinkRequest) {
    return user.api.request('POST /api/garmin/link', garminStatusSchema, request);
  }

  return {
    account,
    approveLink,
    completeLink,
    /** Links, runs the first sync and clears the account's request log. */
    async link() {
      await completeLink(await approveLink());
      await runGarminJobs(services);
      account.requests = [];
    },
    unlink: () => user.api.request('DELETE /api/garmin/link', garminStatusSchema),
    fetchLink: async () => (await user.api.request('GET /api/garmin', garminStatusSchema)).link,
    async setConsents(consents: Partial<GarminConsents>) {
      await user.api.request('PUT /api/garmin/consents', garminStatusSchema, consents);
      await runGarminJobs(services);
    },
    /** Pushes `drafts` as the user, and runs the jobs that they cause. */
    async pushDrafts(...drafts: ChangeDraft[]) {
      await user.pushChanges(drafts.map((draft) => buildChange(draft)));
      await runGarminJobs(services);
    },
    /** Sends one record for the account under `key`, and runs the jobs that it causes. */
    async deliverWebhook(key: string, record: object = {}) {
      await sendWebhook(server.url, { [key]: [{ ...record, userId: accountId }] });
      await runGarminJobs(services);
    },
    listCalendar: () => listCalendarEntries(account).map(({ date, name }) => `${date} ${name}`),
  };
}
