import { BODY_WEIGHT_RANGE_KG } from '@workout-meal-log/domain/body';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { HEIGHT_RANGE_CM, type Profile, SEXES } from '@workout-meal-log/domain/profile';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  type DisplayUnits,
  formatNumberInput,
  toFeetAndInches,
  toStoredValue,
  UNITS,
} from '@workout-meal-log/domain/units';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

const AGE_RANGE_YEARS = { min: 13, max: 110 };
const FEET_RANGE_CM = { min: toStoredValue(3, UNITS.foot), max: toStoredValue(7, UNITS.foot) };
const INCHES_RANGE_CM = { min: 0, max: toStoredValue(1, UNITS.foot) };

export const YEAR_UNIT = { symbol: '', storedValuePerUnit: 1, maxFractionDigits: 0 };

export type AboutYou = Pick<Profile, 'sex' | 'birthYear' | 'heightCm' | 'startWeightKg'>;

/** The fields as typed. In imperial units `height` holds feet, and `heightInches` the remainder. */
export interface AboutYouInput {
  sex: string;
  birthYear: string;
  height: string;
  heightInches: string;
  weight: string;
}

export function usesFeetAndInches(units: DisplayUnits): boolean {
  return units.length === UNITS.inch;
}

function createHeightInput(
  heightCm: number | undefined,
  units: DisplayUnits,
): Pick<AboutYouInput, 'height' | 'heightInches'> {
  if (heightCm === undefined || !usesFeetAndInches(units)) {
    return { height: formatNumberInput(heightCm, UNITS.centimetre), heightInches: '' };
  }
  const { feet, inches } = toFeetAndInches(heightCm);
  return { height: String(feet), heightInches: String(inches) };
}

export function createAboutYouInput(initial: AboutYou | null, units: DisplayUnits): AboutYouInput {
  return {
    sex: initial?.sex ?? '',
    birthYear: formatNumberInput(initial?.birthYear, YEAR_UNIT),
    ...createHeightInput(initial?.heightCm, units),
    weight: formatNumberInput(initial?.startWeightKg, units.weight),
  };
}

export function createAboutYouSchema(
  initial: AboutYou | null,
  units: DisplayUnits,
  today: LocalDate,
): z.ZodType<AboutYou, AboutYouInput> {
  const year = new Date(today).getUTCFullYear();
  const heightRule = usesFeetAndInches(units)
    ? { unit: UNITS.foot, range: FEET_RANGE_CM }
    : { unit: UNITS.centimetre, range: HEIGHT_RANGE_CM };

  /** Keeps the unrounded stored height when it displays as the same text. */
  function resolveHeightCm(typedHeightCm: number): number {
    if (!initial) return typedHeightCm;
    const isUnchanged = isEqual(
      createHeightInput(typedHeightCm, units),
      createHeightInput(initial.heightCm, units),
    );
    return isUnchanged ? initial.heightCm : typedHeightCm;
  }

  return z
    .object({
      sex: z.string().pipe(z.enum(SEXES, 'Choose one')),
      birthYear: createNumberInputSchema({
        unit: YEAR_UNIT,
        range: { min: year - AGE_RANGE_YEARS.max, max: year - AGE_RANGE_YEARS.min },
      }),
      height: createNumberInputSchema(heightRule),
      heightInches: createOptionalNumberInputSchema({ unit: UNITS.inch, range: INCHES_RANGE_CM }),
      weight: createNumberInputSchema({
        unit: units.weight,
        range: BODY_WEIGHT_RANGE_KG,
        initialValue: initial?.startWeightKg,
      }),
    })
    .transform(({ sex, birthYear, height, heightInches, weight }) => ({
      sex,
      birthYear,
      heightCm: resolveHeightCm(height + (heightInches ?? 0)),
      startWeightKg: weight,
    }));
}
