import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Account, AccountManager } from './Account';

export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAccountManager(): AccountManager {
  const accountManager = use(AccountManagerContext);
  invariant(accountManager, 'useAccountManager must be called below AccountManagerContext');
  return accountManager;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  invariant(account, 'useAccount must be called below AccountContext');
  return account;
}
