import type { QueryExecuteOptions, QueryFunction } from '@tanstack/react-query';
import { type GarminStatus, garminStatusSchema } from '@workout-meal-log/domain/garmin';

import type { Account } from '../../account/Account';
import { ApiError } from '../../api/createApiClient';
import type { CoreServices } from '../../services/CoreServices';
import { writeCachedStatus } from './garminStatusCache';

const QUERY_KEY = ['garminStatus'];

interface StatusQuery extends QueryExecuteOptions<GarminStatus> {
  queryFn: QueryFunction<GarminStatus>;
}

export function createStatusQuery(
  { api, session }: Account,
  { keyValueStore }: CoreServices,
): StatusQuery {
  return {
    queryKey: QUERY_KEY,
    networkMode: 'always',
    retry: false,
    async queryFn({ signal }) {
      const status = await api.request('GET /api/garmin', garminStatusSchema);
      if (!signal.aborted) writeCachedStatus(keyValueStore, session.userId, status);
      return status;
    },
  };
}

export async function storeStatus(
  { queryClient, session }: Account,
  { keyValueStore }: CoreServices,
  status: GarminStatus,
): Promise<void> {
  // A refresh that started before the change would bring the old status back.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  writeCachedStatus(keyValueStore, session.userId, status);
  queryClient.setQueryData(QUERY_KEY, status);
}

/**
 * Keeps `isGarminLinked` current when the link changes at Garmin or on another phone. Returns a
 * function that stops it.
 */
export function startGarminStatusRefresh(account: Account, services: CoreServices): () => void {
  const { appLifecycle, reportError } = services;

  function refreshStatus(): void {
    if (!appLifecycle.isInForeground()) return;
    account.queryClient.query(createStatusQuery(account, services)).catch((error: unknown) => {
      // While the server cannot be asked, the cached status stays in use.
      if (!(error instanceof ApiError)) reportError(error);
    });
  }

  refreshStatus();
  return appLifecycle.subscribe(refreshStatus);
}
