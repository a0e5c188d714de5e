import type { QueryClient } from '@tanstack/react-query';
import type { Session } from '@workout-meal-log/domain/api';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/createApiClient';
import type { Log } from '../database/Log';
import type { SyncScheduler } from '../sync/createSyncScheduler';

/** The signed-in user's open log and connection to the server. */
export interface Account {
  session: Session;
  api: ApiClient;
  log: Log;
  sync: SyncScheduler;
  queryClient: QueryClient;
  close: () => Promise<void>;
}

export type AccountState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; isAccountDeleted?: boolean }
  | { status: 'signedIn'; account: Account };

export interface AccountManager {
  state: StoreApi<AccountState>;
  /** Opens the account of the stored session, if there is one. Needs no connection. */
  restoreSession: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  /** Keeps the account's database, so its pending changes sync after the next sign-in. */
  signOut: () => Promise<void>;
  /** Clears this phone only after the server has confirmed the deletion, and rejects otherwise. */
  deleteAccount: () => Promise<void>;
}
