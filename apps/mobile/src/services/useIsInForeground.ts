import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
}
