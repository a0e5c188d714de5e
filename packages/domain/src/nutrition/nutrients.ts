import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { createRangeSchema } from '../units';

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
export const ENERGY_RANGE_KCAL = { min: 0, max: 50_000 };
export const MACRO_RANGE_G = { min: 0, max: 10_000 };

export const nutrientsSchema = z.object({
  kcal: createRangeSchema(ENERGY_RANGE_KCAL),
  proteinG: createRangeSchema(MACRO_RANGE_G),
  carbsG: createRangeSchema(MACRO_RANGE_G),
  fatG: createRangeSchema(MACRO_RANGE_G),
});

export type Nutrients = z.infer<typeof nutrientsSchema>;

export function pickNutrients({ kcal, proteinG, carbsG, fatG }: Nutrients): Nutrients {
  return { kcal, proteinG, carbsG, fatG };
}

export function sumNutrients(items: Nutrients[]): Nutrients {
  return {
    kcal: sumBy(items, (item) => item.kcal),
    proteinG: sumBy(items, (item) => item.proteinG),
    carbsG: sumBy(items, (item) => item.carbsG),
    fatG: sumBy(items, (item) => item.fatG),
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return {
    kcal: nutrients.kcal * factor,
    proteinG: nutrients.proteinG * factor,
    carbsG: nutrients.carbsG * factor,
    fatG: nutrients.fatG * factor,
  };
}
