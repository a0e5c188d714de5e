import { randomUUID } from 'expo-crypto';

import type { AppConfig, CoreServices } from '../../services/CoreServices';
import { reportError } from '../reportError';
import { appLifecycle } from './appLifecycle';
import { excludeDocumentsFromBackup } from './backupExclusion';
import { createClock } from './clock';
import { createKeyValueStore } from './keyValueStore';
import { deleteLogDatabase, openLogDatabase } from './logDatabase';
import { createNetworkStatus } from './networkStatus';
import { createTokenStore } from './tokenStore';

export function createNativeCoreServices(config: AppConfig): CoreServices {
  excludeDocumentsFromBackup().catch(reportError);
  const keyValueStore = createKeyValueStore();
  return {
    config,
    clock: createClock(),
    createId: randomUUID,
    fetch,
    openLogDatabase,
    deleteLogDatabase,
    keyValueStore,
    tokenStore: createTokenStore(keyValueStore),
    networkStatus: createNetworkStatus(appLifecycle),
    appLifecycle,
    reportError,
  };
}
