import type { SavedFood } from '@workout-meal-log/domain/nutrition';

import { useLogQuery } from '../../../account/useLogQuery';
import { readSavedFoods } from '../foodQueries';

export function useSavedFoods(): SavedFood[] {
  return useLogQuery({ key: ['savedFoods'], dependsOn: ['savedFood'], read: readSavedFoods });
}

/** Returns the custom food under which `barcode` is remembered. */
export function useCustomFood(barcode: string | null): SavedFood | null {
  const savedFoods = useSavedFoods();
  if (barcode === null) return null;
  return savedFoods.find((food) => food.kind === 'custom' && food.barcode === barcode) ?? null;
}
