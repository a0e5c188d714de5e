import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import type { AppConfig, CoreServices } from '../../services/CoreServices';
import { reportError } from '../reportError';
import { appLifecycle } from './appLifecycle';
import { createKeyValueStore } from './keyValueStore';
import { openLogDatabase } from './logDatabase';
import { createNetworkStatus } from './networkStatus';
import { tokenStore } from './tokenStore';

export function createNativeCoreServices(config: AppConfig): CoreServices {
  return {
    config,
    clock: {
      getNow: () => new Date().toISOString(),
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
    createId: randomUUID,
    fetch,
    openLogDatabase,
    keyValueStore: createKeyValueStore(),
    tokenStore,
    networkStatus: createNetworkStatus(),
    appLifecycle,
    reportError,
  };
}
