import { useQuery } from '@tanstack/react-query';

import type { Offers } from '../../../services/PurchaseServices';
import { useServices } from '../../../services/ServicesContext';
import { useIsOnline } from '../../../services/useIsOnline';

export interface OffersState {
  status: 'offline' | 'loading' | 'unavailable' | 'ready';
  /** Present only when `status` is `ready`. */
  offers?: Offers;
  reloadOffers: () => void;
}

export function useOffers(): OffersState {
  const { subscriptionStore, reportError } = useServices();
  const isOnline = useIsOnline();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['offers'],
    queryFn: () =>
      subscriptionStore.fetchOffers().catch((error: unknown) => {
        reportError(error);
        return null;
      }),
    enabled: isOnline,
    networkMode: 'always',
    // A purchase ends the eligibility for the free week, so offers are not kept for a later visit.
    gcTime: 0,
  });

  function reloadOffers(): void {
    void refetch();
  }

  if (!isOnline) return { status: 'offline', reloadOffers };
  if (data) return { status: 'ready', offers: data, reloadOffers };
  return { status: isFetching ? 'loading' : 'unavailable', reloadOffers };
}
