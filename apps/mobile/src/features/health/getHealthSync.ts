import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';
import { isGarminLinked } from '../garmin';
import { createHealthSync, type HealthSync } from '../healthSync';

const healthSyncs = new WeakMap<Account, HealthSync>();

/** Returns the account's one `HealthSync`, which the runtime and the screens share. */
export function getHealthSync(account: Account, services: AppServices): HealthSync {
  const healthSync =
    healthSyncs.get(account) ??
    createHealthSync({
      log: account.log,
      services,
      isGarminLinked: () => isGarminLinked(services.keyValueStore, account.session.userId),
    });
  healthSyncs.set(account, healthSync);
  return healthSync;
}
