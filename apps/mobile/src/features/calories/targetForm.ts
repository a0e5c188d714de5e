import { KCAL_PER_GRAM, type Nutrients } from '@workout-meal-log/domain/nutrition';
import { type Profile, TARGET_MODES } from '@workout-meal-log/domain/profile';
import { CALORIE_FLOOR_KCAL } from '@workout-meal-log/domain/targets';
import { createNumberInputSchema, parseDecimal, UNITS } from '@workout-meal-log/domain/units';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MACROS } from '../../components/macros';
import type { NutrientInput } from '../../formatting/nutrientInput';

const MAX_TARGET_KCAL = 10_000;
const MACRO_TARGET_RANGE_G = { min: 0, max: 2000 };

export type TargetInput = NutrientInput & Pick<Profile, 'targetMode'>;
export type TargetValues = Nutrients & Pick<Profile, 'targetMode'>;

export function createKcalSchema(sex: Profile['sex']): z.ZodType<number, string> {
  const range = { min: CALORIE_FLOOR_KCAL[sex], max: MAX_TARGET_KCAL };
  return createNumberInputSchema({ unit: UNITS.kilocalorie, range });
}

export function createTargetSchema(sex: Profile['sex']): z.ZodType<TargetValues, TargetInput> {
  const macroSchema = createNumberInputSchema({ unit: UNITS.gram, range: MACRO_TARGET_RANGE_G });
  return z.object({
    targetMode: z.enum(TARGET_MODES),
    kcal: createKcalSchema(sex),
    proteinG: macroSchema,
    carbsG: macroSchema,
    fatG: macroSchema,
  });
}

/** A field that holds no number counts as 0. */
export function computeMacroKcal(input: Partial<NutrientInput>): number {
  return sumBy(
    MACROS,
    ({ field, tone }) => (parseDecimal(input[field] ?? '') ?? 0) * KCAL_PER_GRAM[tone],
  );
}
