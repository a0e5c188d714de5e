import type { Session } from '@workout-meal-log/domain/api';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Account, AccountManager, AccountState } from '../account/Account';
import { ApiError } from '../api/createApiClient';
import type { CoreServices } from '../services/CoreServices';
import type { ExportServices } from '../services/ExportServices';
import { deleteLocalData, deleteServerAccount, watchForDeletion } from './accountDeletion';
import { openAccount } from './openAccount';
import { readStoredSession, writeStoredSession } from './storedSession';

async function revokeSession({ api }: Account): Promise<void> {
  try {
    await api.request('DELETE /api/session', z.unknown());
  } catch (error) {
    // Signing out works offline: the phone has erased the token, and the session expires unused.
    if (!(error instanceof ApiError)) throw error;
  }
}

export function createAccountManager(services: CoreServices & ExportServices): AccountManager {
  const { tokenStore, reportError } = services;
  const state = createStore<AccountState>(() => ({ status: 'loading' }));
  let previousAccountClosed = Promise.resolve();

  function getOpenAccount(): Account | null {
    const currentState = state.getState();
    return currentState.status === 'signedIn' ? currentState.account : null;
  }

  async function closeAccount(account: Account): Promise<void> {
    await account.close();
    services.deleteExport();
  }

  async function clearDeletedAccount(account: Account): Promise<void> {
    if (getOpenAccount() !== account) return;
    state.setState({ status: 'signedOut', isAccountDeleted: true }, true);
    previousAccountClosed = closeAccount(account)
      .then(() => deleteLocalData(account.session.userId, services))
      .catch(reportError);
    await previousAccountClosed;
  }

  async function activateSession(session: Session): Promise<void> {
    const account = await openAccount(session, services);
    watchForDeletion(account, () => clearDeletedAccount(account), services);
    state.setState({ status: 'signedIn', account }, true);
  }

  return {
    state,

    async restoreSession() {
      state.setState({ status: 'loading' }, true);
      try {
        const session = await readStoredSession(tokenStore);
        if (session) await activateSession(session);
        else state.setState({ status: 'signedOut' }, true);
      } catch (error) {
        reportError(error);
        state.setState({ status: 'failed' }, true);
      }
    },

    async signIn(session) {
      // The same user may sign in again, and their database must not be open twice.
      await previousAccountClosed;
      await writeStoredSession(tokenStore, session);
      await activateSession(session);
    },

    async signOut() {
      const account = getOpenAccount();
      await tokenStore.clear();
      state.setState({ status: 'signedOut' }, true);
      if (!account) return;

      previousAccountClosed = closeAccount(account).catch(reportError);
      await previousAccountClosed;
      await revokeSession(account);
    },

    async deleteAccount() {
      const account = getOpenAccount();
      if (!account) return;
      await deleteServerAccount(account);
      await clearDeletedAccount(account);
    },
  };
}
