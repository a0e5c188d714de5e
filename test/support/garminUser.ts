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

import { runJobs } from './jobs';
import type { TestServer } from './testServer';
import { pushDrafts, type TestUser } from './testUser';

const DEFAULT_CONSENTS: GarminConsents = { allowsSendingWorkouts: true, allowsAiAccess: false };

export type GarminUser = ReturnType<typeof createGarminUser>;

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
      await runJobs(services);
      account.requests = [];
    },
    unlink: () => user.api.request('DELETE /api/garmin/link', garminStatusSchema),
    fetchLink: async () => (await user.api.request('GET /api/garmin', garminStatusSchema)).link,
    async setConsents(consents: Partial<GarminConsents>) {
      await user.api.request('PUT /api/garmin/consents', garminStatusSchema, consents);
      await runJobs(services);
    },
    /** Pushes `drafts` as the user, and runs the jobs that they cause. */
    async pushDrafts(...drafts: ChangeDraft[]) {
      await pushDrafts(user, drafts);
      await runJobs(services);
    },
    /** Sends one record for the account under `key`, and runs the jobs that it causes. */
    async deliverWebhook(key: string, record: object = {}) {
      await sendWebhook(server.url, { [key]: [{ ...record, userId: accountId }] });
      await runJobs(services);
    },
    listCalendar: () => listCalendarEntries(account).map(({ date, name }) => `${date} ${name}`),
  };
}
