import { clamp, round } from 'es-toolkit';
import { z } from 'zod';

import { toDisplayValue, toStoredValue, type Unit, type ValueRange } from './units';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const DECIMAL_SEPARATOR = /[.,]/;

export interface NumberInputRule {
  unit: Unit;
  range: ValueRange;
  /** The stored value that prefilled the field. */
  initialValue?: number | null;
}

/** Accepts a comma or a point as the decimal separator; returns `null` for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

function roundDisplayValue(storedValue: number, unit: Unit): number {
  return round(toDisplayValue(storedValue, unit), unit.maxFractionDigits);
}

/** Returns the text that prefills a number field. */
export function formatNumberInput(storedValue: number | null | undefined, unit: Unit): string {
  return typeof storedValue === 'number' ? String(roundDisplayValue(storedValue, unit)) : '';
}

function findInputError(text: string, { unit, range }: NumberInputRule): string | null {
  const value = parseDecimal(text);
  const min = roundDisplayValue(range.min, unit);
  const max = roundDisplayValue(range.max, unit);
  if (value === null || value < min || value > max) {
    return `Enter a number from ${min} to ${max}`;
  }
  // This also refuses "1,240", where the separator may group thousands.
  const fractionDigits = text.split(DECIMAL_SEPARATOR)[1] ?? '';
  if (fractionDigits.length > unit.maxFractionDigits) {
    return unit.maxFractionDigits === 0 ? 'Use digits only' : 'Use fewer decimal places';
  }
  return null;
}

function convertInput(text: string, rule: NumberInputRule, context: z.RefinementCtx): number {
  const { unit, range, initialValue } = rule;
  // Unchanged text keeps the unrounded value, so saving a form again causes no drift.
  if (typeof initialValue === 'number' && text === formatNumberInput(initialValue, unit)) {
    return initialValue;
  }
  const errorMessage = findInputError(text, rule);
  if (errorMessage !== null) {
    context.addIssue(errorMessage);
    return z.NEVER;
  }
  // A displayed bound is rounded, so it can convert to a value just outside the range.
  return clamp(toStoredValue(Number(parseDecimal(text)), unit), range.min, range.max);
}

/** Converts the text of a required number field to a stored value. */
export function createNumberInputSchema(rule: NumberInputRule): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => convertInput(text, rule, context));
}

/** Converts the text of an optional number field to a stored value, or to `null` when empty. */
export function createOptionalNumberInputSchema(
  rule: NumberInputRule,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : convertInput(text, rule, context)));
}

/** Validates a stored value against the same range as its number field. */
export function createRangeSchema({ min, max }: ValueRange): z.ZodNumber {
  return z.number().min(min).max(max);
}
