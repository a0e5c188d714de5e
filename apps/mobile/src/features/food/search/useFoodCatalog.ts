import { useQuery } from '@tanstack/react-query';
import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';

interface FoodCatalogState {
  /** `null` while the catalog opens, and after a failure. */
  catalog: CatalogDatabase | null;
  hasFailed: boolean;
  retryOpening: () => void;
}

export function useFoodCatalog(): FoodCatalogState {
  const { openFoodCatalog, reportError } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['foodCatalog'],
    queryFn: () => openFoodCatalog(),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    retry: false,
    retryOnMount: false,
  });

  useEffect(() => {
    if (error) reportError(error);
  }, [error, reportError]);

  return { catalog: data ?? null, hasFailed: error !== null, retryOpening: () => void refetch() };
}
