import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '../../services/CoreServices';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo probes a Google address. Sync requests already test reachability.
  configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore<boolean>(() => true);
  // isConnected is null while it is unknown, and a request should then be attempted.
  addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
