import { useQuery } from '@tanstack/react-query';
import type { CatalogDatabase } from '@workout-meal-log/food-catalog';

import { useServices } from '../../../services/ServicesContext';

interface FoodCatalogState {
  /** `null` while the catalog opens, and after a failure. */
  catalog: CatalogDatabase | null;
  hasFailed: boolean;
  retryOpening: () => void;
}

export function useFoodCatalog(): FoodCatalogState {
  const { openFoodCatalog, reportError } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['foodCatalog'],
    queryFn: () =>
      openFoodCatalog().catch((error: unknown) => {
        reportError(error);
        throw error;
      }),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    retry: false,
    retryOnMount: false,
  });

  return { catalog: data ?? null, hasFailed: isError, retryOpening: () => void refetch() };
}
