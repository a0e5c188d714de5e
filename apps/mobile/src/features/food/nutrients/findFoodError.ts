import { MAX_ESTIMATED_KCAL } from '@workout-meal-log/domain/coach';
import { textSchema } from '@workout-meal-log/domain/fields';
import { nutrientsSchema, type PortionedFood } from '@workout-meal-log/domain/nutrition';

export const AMOUNT_TOO_LARGE_MESSAGE = 'That is more than one entry can hold. Check the amount.';

/** Returns why a food that came from no form cannot be stored, or `null` when it can. */
export function findFoodError(food: PortionedFood): string | null {
  if (!nutrientsSchema.safeParse(food).success) return AMOUNT_TOO_LARGE_MESSAGE;
  return textSchema.safeParse(food.description).error?.issues[0]?.message ?? null;
}

/** An estimate is logged by the coach, whose entries are limited to `MAX_ESTIMATED_KCAL`. */
export function findEstimateError(food: PortionedFood): string | null {
  return food.kcal > MAX_ESTIMATED_KCAL ? AMOUNT_TOO_LARGE_MESSAGE : findFoodError(food);
}
