import { noop } from 'es-toolkit';

import type { Account, AccountManager } from '../account/Account';
import { startGarminStatusRefresh } from '../features/garmin';
import { startHealthSync } from '../features/health';
import { startPlayerDriver } from '../features/player';
import { startPurchaseDelivery } from '../features/subscriptions';
import { startWatchSync } from '../features/watch';
import type { AppServices } from '../services/AppServices';
import { createAccountManager } from './createAccountManager';

export interface AppRuntime {
  services: AppServices;
  accountManager: AccountManager;
}

/** Runs a task for as long as an account is open. `startTask` returns the function that stops it. */
function runWhileSignedIn(
  accountManager: AccountManager,
  startTask: (account: Account) => () => void,
): void {
  let stopTask = noop;
  accountManager.state.subscribe((state) => {
    stopTask();
    stopTask = state.status === 'signedIn' ? startTask(state.account) : noop;
  });
}

/** Starts the parts of the app that run outside React. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const accountManager = createAccountManager(services);
  runWhileSignedIn(accountManager, (account) => startPlayerDriver(account.log, services));
  runWhileSignedIn(accountManager, (account) => startPurchaseDelivery({ account, services }));
  runWhileSignedIn(accountManager, (account) => startGarminStatusRefresh(account, services));
  runWhileSignedIn(accountManager, (account) => startHealthSync(account, services));
  runWhileSignedIn(accountManager, (account) => startWatchSync(account, services));
  void accountManager.restoreSession();
  return { services, accountManager };
}
