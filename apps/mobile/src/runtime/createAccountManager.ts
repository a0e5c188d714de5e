import { type Session, sessionSchema } from '@workout-meal-log/domain/api';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Account, AccountManager, AccountState } from '../account/Account';
import { ApiError } from '../api/createApiClient';
import type { CoreServices } from '../services/CoreServices';
import { openAccount } from './openAccount';

async function revokeSession({ api }: Account): Promise<void> {
  try {
    await api.request('DELETE /api/session', z.unknown());
  } catch (error) {
    // Signing out works offline: the phone has erased the token, and the session expires unused.
    if (!(error instanceof ApiError)) throw error;
  }
}

export function createAccountManager(services: CoreServices): AccountManager {
  const { tokenStore, reportError } = services;
  const state = createStore<AccountState>(() => ({ status: 'loading' }));
  let previousAccountClosed = Promise.resolve();

  async function activateSession(session: Session): Promise<void> {
    // The same user may sign in again, and their database must not be open twice.
    await previousAccountClosed;
    state.setState({ status: 'signedIn', account: await openAccount(session, services) }, true);
  }

  return {
    state,

    async restoreSession() {
      state.setState({ status: 'loading' }, true);
      try {
        const storedSession = await tokenStore.read();
        if (storedSession === null) state.setState({ status: 'signedOut' }, true);
        else await activateSession(sessionSchema.parse(JSON.parse(storedSession)));
      } catch (error) {
        reportError(error);
        state.setState({ status: 'failed' }, true);
      }
    },

    async signIn(session) {
      await tokenStore.write(JSON.stringify(session));
      await activateSession(session);
    },

    async signOut() {
      const previousState = state.getState();
      await tokenStore.clear();
      state.setState({ status: 'signedOut' }, true);
      if (previousState.status !== 'signedIn') return;

      previousAccountClosed = previousState.account.close().catch(reportError);
      await previousAccountClosed;
      await revokeSession(previousState.account);
    },
  };
}
