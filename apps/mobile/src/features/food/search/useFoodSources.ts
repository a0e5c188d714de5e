import type { FoodEntry } from '@workout-meal-log/domain/nutrition';
import { useMemo } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { readRecentEntries } from '../foodQueries';
import { useSavedFoods } from '../saved/useSavedFoods';
import type { FoodSources } from './interpretFoodText';
import { indexOwnFoods } from './ownFoods';
import { useFoodCatalog } from './useFoodCatalog';

export function useRecentEntries(): FoodEntry[] {
  return useLogQuery({
    key: ['recentFoodEntries'],
    dependsOn: ['foodEntry'],
    read: readRecentEntries,
  });
}

export function useFoodSources(): FoodSources {
  const { catalog } = useFoodCatalog();
  const savedFoods = useSavedFoods();
  const recentEntries = useRecentEntries();
  return useMemo(
    () => ({ catalog, ownFoods: indexOwnFoods(savedFoods, recentEntries) }),
    [catalog, savedFoods, recentEntries],
  );
}
