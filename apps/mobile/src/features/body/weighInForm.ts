import {
  BODY_FAT_RANGE_PCT,
  BODY_WEIGHT_RANGE_KG,
  type BodyMetric,
  WAIST_RANGE_CM,
} from '@workout-meal-log/domain/body';
import { type LocalDate, localDateSchema } from '@workout-meal-log/domain/dates';
import {
  createOptionalNumberInputSchema,
  type DisplayUnits,
  formatNumberInput,
  UNITS,
} from '@workout-meal-log/domain/units';
import { z } from 'zod';

/** The fields as typed, in the user's units. */
export interface WeighInInput {
  date: LocalDate;
  weight: string;
  waist: string;
  bodyFat: string;
}

export type WeighInValues = Pick<BodyMetric, 'date' | 'weightKg' | 'waistCm' | 'bodyFatPct'>;

export function createWeighInInput(
  metric: BodyMetric | null,
  units: DisplayUnits,
  today: LocalDate,
): WeighInInput {
  return {
    date: metric?.date ?? today,
    weight: formatNumberInput(metric?.weightKg, units.weight),
    waist: formatNumberInput(metric?.waistCm, units.length),
    bodyFat: formatNumberInput(metric?.bodyFatPct, UNITS.percent),
  };
}

export function createWeighInSchema(
  metric: BodyMetric | null,
  units: DisplayUnits,
): z.ZodType<WeighInValues, WeighInInput> {
  return z
    .object({
      date: localDateSchema,
      weight: createOptionalNumberInputSchema({
        unit: units.weight,
        range: BODY_WEIGHT_RANGE_KG,
        initialValue: metric?.weightKg,
      }),
      waist: createOptionalNumberInputSchema({
        unit: units.length,
        range: WAIST_RANGE_CM,
        initialValue: metric?.waistCm,
      }),
      bodyFat: createOptionalNumberInputSchema({
        unit: UNITS.percent,
        range: BODY_FAT_RANGE_PCT,
        initialValue: metric?.bodyFatPct,
      }),
    })
    .refine(({ weight, waist, bodyFat }) => weight !== null || waist !== null || bodyFat !== null, {
      path: ['weight'],
      error: 'Enter your weight',
    })
    .transform(({ date, weight, waist, bodyFat }) => ({
      date,
      weightKg: weight,
      waistCm: waist,
      bodyFatPct: bodyFat,
    }));
}
