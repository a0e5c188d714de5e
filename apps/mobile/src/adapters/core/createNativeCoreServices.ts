import { randomUUID } from 'expo-crypto';

import type { AppConfig, CoreServices } from '../../services/CoreServices';
import { reportError } from '../reportError';
import { appLifecycle } from './appLifecycle';
import { createClock } from './clock';
import { createKeyValueStore } from './keyValueStore';
import { openLogDatabase } from './logDatabase';
import { createNetworkStatus } from './networkStatus';
import { createTokenStore } from './tokenStore';

export function createNativeCoreServices(config: AppConfig): CoreServices {
  const keyValueStore = createKeyValueStore();
  return {
    config,
    clock: createClock(),
    createId: randomUUID,
    fetch,
    openLogDatabase,
    keyValueStore,
    tokenStore: createTokenStore(keyValueStore),
    networkStatus: createNetworkStatus(appLifecycle),
    appLifecycle,
    reportError,
  };
}
