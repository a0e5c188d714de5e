import { useQuery } from '@tanstack/react-query';
import { entitlementsResponseSchema, type Tier, TIERS } from '@workout-meal-log/domain/api';

import { useAccount } from '../../account/AccountContext';
import { useServices } from '../../services/ServicesContext';

/** Returns the tier that the server last reported, also while it cannot be reached. */
export function useTier(): Tier {
  const { api, session } = useAccount();
  const { keyValueStore } = useServices();
  const cacheKey = `${session.userId}/tier`;

  const { data: tier } = useQuery({
    queryKey: ['tier'],
    initialData: () => TIERS.find((name) => name === keyValueStore.getItem(cacheKey)) ?? 'free',
    retry: false,
    async queryFn() {
      const entitlements = await api.request('GET /api/entitlements', entitlementsResponseSchema);
      keyValueStore.setItem(cacheKey, entitlements.tier);
      return entitlements.tier;
    },
  });
  return tier;
}
