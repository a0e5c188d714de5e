import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, NetworkStatus } from '../../services/CoreServices';
import { reportError } from '../reportError';

export function createNetworkStatus(appLifecycle: AppLifecycle): NetworkStatus {
  // By default NetInfo probes a Google address. Sync requests already test reachability.
  configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore<boolean>(() => true);
  // isConnected is null while it is unknown, and a request should then be attempted.
  addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  // iOS does not report a change that happens in the background. `refresh` calls the listener.
  appLifecycle.subscribe(() => {
    if (appLifecycle.isInForeground()) refresh().catch(reportError);
  });
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
