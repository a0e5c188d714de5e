import {
  ENERGY_RANGE_KCAL,
  MACRO_RANGE_G,
  type Nutrients,
} from '@workout-meal-log/domain/nutrition';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  UNITS,
} from '@workout-meal-log/domain/units';
import type { z } from 'zod';

export const FOOD_WEIGHT_RANGE_G = { min: 0.1, max: 10_000 };

function createMacroSchema(initialValue: number | undefined): z.ZodType<number, string> {
  const rule = { unit: UNITS.gram, range: MACRO_RANGE_G, initialValue };
  return createOptionalNumberInputSchema(rule).transform((weightG) => weightG ?? 0);
}

/** Calories are required; an empty macro is 0. */
export function createNutrientSchemas(
  initialValues: Partial<Nutrients>,
): Record<keyof Nutrients, z.ZodType<number, string>> {
  return {
    kcal: createNumberInputSchema({
      unit: UNITS.kilocalorie,
      range: ENERGY_RANGE_KCAL,
      initialValue: initialValues.kcal,
    }),
    proteinG: createMacroSchema(initialValues.proteinG),
    carbsG: createMacroSchema(initialValues.carbsG),
    fatG: createMacroSchema(initialValues.fatG),
  };
}
