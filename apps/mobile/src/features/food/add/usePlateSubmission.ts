import type { PortionedFood } from '@workout-meal-log/domain/nutrition';

import type { MealSlot } from '../meals';
import { findEstimateError, findFoodError } from '../nutrients/findFoodError';
import { useLogFoods } from '../useLogFoods';
import type { FoodText } from './useFoodText';
import type { Plate } from './usePlate';

interface PlateSubmission {
  /** The chosen foods, followed by those that the typed text stands for. */
  items: PortionedFood[];
  isValid: boolean;
  errorMessage: string | null;
  /** Returns `true` when everything was written. */
  logItems: () => boolean;
}

export function usePlateSubmission(
  slot: MealSlot,
  plate: Plate,
  { interpretation, estimate }: FoodText,
): PlateSubmission {
  const { logFoods, commitError } = useLogFoods(slot);
  const quickAddFood = interpretation.kind === 'quickAdd' ? interpretation.food : null;
  const chosenFoods = quickAddFood ? [...plate.foods, quickAddFood] : plate.foods;
  const estimatedFoods = estimate?.items.map(({ food }) => food) ?? [];
  const quickAddError = quickAddFood && findFoodError(quickAddFood);
  const validationError = estimate?.food ? findEstimateError(estimate.food) : quickAddError;

  // A batch has one actor, so chosen foods and an estimate are written separately.
  function logItems(): boolean {
    if (chosenFoods.length > 0 && !logFoods(chosenFoods)) return false;
    if (!estimate?.food) return true;
    // If the second write fails, a retry must not repeat the first.
    plate.setFoods([]);
    return logFoods([estimate.food], 'coach');
  }

  return {
    items: [...chosenFoods, ...estimatedFoods],
    isValid: validationError === null,
    errorMessage: validationError ?? commitError,
    logItems,
  };
}
