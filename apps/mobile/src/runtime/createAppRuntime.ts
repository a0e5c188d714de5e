import type { AccountManager } from '../account/Account';
import type { AppServices } from '../services/AppServices';
import { createAccountManager } from './createAccountManager';

export interface AppRuntime {
  services: AppServices;
  accountManager: AccountManager;
}

/** Starts the parts of the app that run outside React. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const accountManager = createAccountManager(services);
  void accountManager.restoreSession();
  return { services, accountManager };
}
