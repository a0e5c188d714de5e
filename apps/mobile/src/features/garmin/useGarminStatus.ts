import { useQuery } from '@tanstack/react-query';
import type { GarminStatus } from '@workout-meal-log/domain/garmin';

import { useAccount } from '../../account/AccountContext';
import { useServices } from '../../services/ServicesContext';
import { readCachedStatus } from './garminStatusCache';
import { createStatusQuery } from './garminStatusQuery';

// The server sends workouts in the background, so the status changes while it is on screen.
const REFRESH_INTERVAL_MS = 5000;

/** Returns what the server last reported, also while it cannot be reached. */
export function useGarminStatus(): GarminStatus {
  const account = useAccount();
  const services = useServices();
  const { data } = useQuery({
    ...createStatusQuery(account, services),
    initialData: () => readCachedStatus(services.keyValueStore, account.session.userId),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data;
}
