import { createPortionedFood, type PortionedFood } from '@workout-meal-log/domain/nutrition';

export const QUICK_ADD_DESCRIPTION = 'Quick add';

const CALORIES_PATTERN = /^([1-9]\d{0,5})\s*(?:k?cals?|calories)?$/i;

/** Reads `450` or `450 kcal` as calories without macros. Returns `null` for any other text. */
export function parseQuickAdd(text: string): PortionedFood | null {
  const digits = CALORIES_PATTERN.exec(text.trim())?.[1];
  if (digits === undefined) return null;
  const nutrients = { kcal: Number(digits), proteinG: 0, carbsG: 0, fatG: 0 };
  return createPortionedFood({
    ...nutrients,
    description: QUICK_ADD_DESCRIPTION,
    source: 'manual',
  });
}
