import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import { openAccount } from '@workout-meal-log/mobile/src/runtime/openAccount';

import { createTestServices, type TestServiceOptions } from './testServices';
import type { TestUser } from './testUser';

export type NetworkFault = 'none' | 'requestLost' | 'pushResponseLost' | 'pullResponseLost';

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

/** The app's real store and sync for `user`. It is offline except during `synchronize`. */
export async function startTestPhone(user: TestUser, options: TestServiceOptions = {}) {
  let fault: NetworkFault = 'none';

  async function fetchWithFault(url: string, init: RequestInit): Promise<Response> {
    if (fault === 'requestLost') throw new TypeError('Request lost');
    const response = await fetch(url, init);
    if (fault !== (init.method === 'POST' ? 'pushResponseLost' : 'pullResponseLost'))
      return response;
    await response.arrayBuffer();
    throw new TypeError('Response lost');
  }

  const services = createTestServices({ apiUrl: user.apiUrl, fetch: fetchWithFault, ...options });
  services.device.setState({ isOnline: false, isInForeground: false });
  let account = await openAccount(user.session, services);

  return {
    reportedErrors: services.reportedErrors,
    get log() {
      return account.log;
    },
    commit: (...drafts: ChangeDraft[]) => commitChanges(account.log, drafts),
    /** Reconnects for one sync attempt, and returns the status after it. */
    async synchronize(networkFault: NetworkFault = 'none') {
      fault = networkFault;
      services.device.setState({ isOnline: true });
      await account.sync.requestSync();
      const status = account.sync.status.getState();
      services.device.setState({ isOnline: false });
      return status;
    },
    /** Discards everything but the database. */
    async restart(session = user.session) {
      await account.close();
      account = await openAccount(session, services);
    },
  };
}
