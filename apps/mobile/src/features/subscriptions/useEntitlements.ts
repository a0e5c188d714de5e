import { useQuery } from '@tanstack/react-query';
import {
  type EntitlementsResponse,
  entitlementsResponseSchema,
} from '@workout-meal-log/domain/api';
import { useEffect } from 'react';

import { useAccount } from '../../account/AccountContext';
import { useServices } from '../../services/ServicesContext';
import {
  ENTITLEMENTS_QUERY_KEY,
  readCachedEntitlements,
  writeCachedEntitlements,
} from './entitlementsCache';

interface Entitlements extends EntitlementsResponse {
  /** Asks the server again, for example after a coach message. */
  refreshEntitlements: () => void;
}

/** Returns what the server last reported, also while it cannot be reached. */
export function useEntitlements(): Entitlements {
  const { api, session } = useAccount();
  const { appLifecycle, keyValueStore } = useServices();

  const { data, refetch } = useQuery({
    queryKey: ENTITLEMENTS_QUERY_KEY,
    initialData: () => readCachedEntitlements(keyValueStore, session.userId),
    networkMode: 'always',
    retry: false,
    async queryFn({ signal }) {
      const entitlements = await api.request('GET /api/entitlements', entitlementsResponseSchema);
      if (!signal.aborted) writeCachedEntitlements(keyValueStore, session.userId, entitlements);
      return entitlements;
    },
  });

  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        if (appLifecycle.isInForeground()) void refetch({ cancelRefetch: false });
      }),
    [appLifecycle, refetch],
  );

  return { ...data, refreshEntitlements: () => void refetch() };
}
