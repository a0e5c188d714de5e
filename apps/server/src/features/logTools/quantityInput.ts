// A model repeats a quantity as the user wrote it, and the unit is converted here.
import {
  DISPLAY_UNITS,
  type DisplayUnits,
  parseDecimal,
  toStoredValue,
  type Unit,
  UNITS,
  type UnitSystem,
} from '@workout-meal-log/domain/units';
import { z } from 'zod';

import { ToolInputError } from './logTool';

const QUANTITY_PATTERN = /^([\d.,]+)\s*([a-z]*)$/;
const THOUSANDS_SEPARATOR_PATTERN = /,(?=\d{3}(?!\d))/g;

type Dimension = keyof DisplayUnits;

const UNIT_SPELLINGS: Record<Dimension, { pattern: RegExp; unit: Unit }[]> = {
  weight: [
    { pattern: /^(kg|kilo|kilogram)s?$/, unit: UNITS.kilogram },
    { pattern: /^(lb|pound)s?$/, unit: UNITS.pound },
  ],
  length: [
    { pattern: /^(cm|centimet(er|re)s?)$/, unit: UNITS.centimetre },
    { pattern: /^(in|inch|inches)$/, unit: UNITS.inch },
  ],
  distance: [
    { pattern: /^(k|km|kilomet(er|re)s?)$/, unit: UNITS.kilometre },
    { pattern: /^(mi|miles?)$/, unit: UNITS.mile },
    { pattern: /^(m|met(er|re)s?)$/, unit: UNITS.metre },
  ],
};

/** Small models often send a bare number, which is accepted too. */
export function createQuantitySchema(example: string): z.ZodType<string | null> {
  return z.coerce.string().nullable().default(null).describe(`Such as "${example}"`);
}

/** Returns the stored (metric) value, or `null` when `text` is not a quantity of `dimension`. */
export function parseQuantity(
  text: string,
  dimension: Dimension,
  defaultUnit?: Unit,
): number | null {
  const [, numberText = '', unitText = ''] = QUANTITY_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const value = parseDecimal(numberText.replace(THOUSANDS_SEPARATOR_PATTERN, ''));
  const unit =
    unitText === ''
      ? defaultUnit
      : UNIT_SPELLINGS[dimension].find(({ pattern }) => pattern.test(unitText))?.unit;
  return value !== null && unit ? toStoredValue(value, unit) : null;
}

/** Returns the stored (metric) value. A number without a unit is in the user's display unit. */
export function resolveQuantity(
  text: string | null,
  dimension: Dimension,
  units: UnitSystem,
): number | null {
  if (text === null) return null;

  const value = parseQuantity(text, dimension, DISPLAY_UNITS[units][dimension]);
  if (value !== null) return value;

  const symbols = UNIT_SPELLINGS[dimension].map(({ unit }) => unit.symbol).join(' or ');
  throw new ToolInputError(`A ${dimension} must be null, or a number followed by ${symbols}`);
}
