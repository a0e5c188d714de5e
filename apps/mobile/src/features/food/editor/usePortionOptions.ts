import type { Portion, PortionedFood } from '@workout-meal-log/domain/nutrition';
import { readFood } from '@workout-meal-log/food-catalog';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useProfile } from '../../../account/useProfile';
import { convertCatalogPortion } from '../search/convertCatalogFood';
import { useFoodCatalog } from '../search/useFoodCatalog';

const OUNCE: Portion = { label: '1 oz', weightG: 28.349523125 };

/** Returns the labelled portions of `food`: the one that it first had, then the catalog's. */
export function usePortionOptions({
  portionLabel,
  portionWeightG,
  catalogFoodId,
}: PortionedFood): Portion[] {
  const isImperial = useProfile().units === 'imperial';
  const { catalog } = useFoodCatalog();
  const [initialPortion] = useState(
    portionWeightG === null ? null : { label: portionLabel, weightG: portionWeightG },
  );
  const catalogFood = useMemo(
    () => (catalog && catalogFoodId !== null ? readFood(catalog, catalogFoodId) : null),
    [catalog, catalogFoodId],
  );

  const catalogPortions = catalogFood?.portions.map(convertCatalogPortion) ?? [];
  const portions = compact([initialPortion, ...catalogPortions, isImperial && OUNCE]);
  return uniqBy(portions, ({ label }) => label).filter(({ label }) => label !== null);
}
