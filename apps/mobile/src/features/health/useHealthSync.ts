import { useStore } from 'zustand';

import { useAccount } from '../../account/AccountContext';
import { useServices } from '../../services/ServicesContext';
import { getHealthStatus, type HealthStatus, type HealthSync } from '../healthSync';
import { getHealthSync } from './getHealthSync';

const SYNCING_STATUSES: HealthStatus[] = ['importing', 'connected', 'partlyGranted', 'failed'];

export function useHealthSync(): HealthSync {
  return getHealthSync(useAccount(), useServices());
}

export function useHealthStatus(): HealthStatus {
  return useStore(useHealthSync().state, getHealthStatus);
}

/** Returns the name of the health store while it is connected. */
export function useConnectedStoreName(): string | null {
  const { healthStore } = useServices();
  return SYNCING_STATUSES.includes(useHealthStatus()) ? healthStore.name : null;
}

/** Whether the store is connected and its sleep is known to be readable. */
export function useCanReceiveSleep(): boolean {
  return useStore(
    useHealthSync().state,
    ({ isConnected, access, readableFeeds }) =>
      isConnected && access?.read.sleep !== 'denied' && readableFeeds.includes('sleep'),
  );
}
