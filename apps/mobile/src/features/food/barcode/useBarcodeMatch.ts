import { useQuery } from '@tanstack/react-query';
import { convertSavedFood, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useCustomFood } from '../saved/useSavedFoods';
import { convertCatalogFood } from '../search/convertCatalogFood';

export interface FoundFood {
  /** `own` values were entered by the user; `suspect` label values contradict each other. */
  status: 'label' | 'suspect' | 'own';
  food: PortionedFood;
}

type BarcodeMatch = FoundFood | { status: 'loading' | 'missing' | 'failed'; food: null };

/** The user's own food wins over the catalog. `barcode` is `null` for an invalid code. */
export function useBarcodeMatch(barcode: string | null): BarcodeMatch {
  const { foodLookup, reportError } = useServices();
  const customFood = useCustomFood(barcode);
  const {
    data: catalogFood,
    error,
    isPending,
  } = useQuery({
    queryKey: ['foodLookup', barcode],
    queryFn: () => (barcode === null ? null : foodLookup.findFood(barcode)),
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });

  useEffect(() => {
    if (error) reportError(error);
  }, [error, reportError]);

  if (customFood) return { status: 'own', food: convertSavedFood(customFood) };
  if (isPending) return { status: 'loading', food: null };
  if (!catalogFood) return { status: error ? 'failed' : 'missing', food: null };
  return {
    status: catalogFood.hasSuspectLabel ? 'suspect' : 'label',
    food: convertCatalogFood(catalogFood),
  };
}
