import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { formatNumberInput, UNITS } from '@workout-meal-log/domain/units';

/** The nutrient fields as typed. */
export type NutrientInput = Record<keyof Nutrients, string>;

export function createNutrientInput(nutrients: Partial<Nutrients>): NutrientInput {
  return {
    kcal: formatNumberInput(nutrients.kcal, UNITS.kilocalorie),
    proteinG: formatNumberInput(nutrients.proteinG, UNITS.gram),
    carbsG: formatNumberInput(nutrients.carbsG, UNITS.gram),
    fatG: formatNumberInput(nutrients.fatG, UNITS.gram),
  };
}
