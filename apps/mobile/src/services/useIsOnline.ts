import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
