import { noop } from 'es-toolkit';

import type { AccountManager } from '../account/Account';
import { startPlayerDriver } from '../features/player';
import type { AppServices } from '../services/AppServices';
import { createAccountManager } from './createAccountManager';

export interface AppRuntime {
  services: AppServices;
  accountManager: AccountManager;
}

/** Runs the player's timers, cues and GPS for as long as an account is open. */
function drivePlayerWhileSignedIn(accountManager: AccountManager, services: AppServices): void {
  let stopDriver = noop;
  accountManager.state.subscribe((state) => {
    stopDriver();
    stopDriver =
      state.status === 'signedIn' ? startPlayerDriver(state.account.log, services) : noop;
  });
}

/** Starts the parts of the app that run outside React. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const accountManager = createAccountManager(services);
  drivePlayerWhileSignedIn(accountManager, services);
  void accountManager.restoreSession();
  return { services, accountManager };
}
