import {
  getTotalWeightG,
  isMetricUnit,
  measureFood,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { type Unit, UNITS } from '@workout-meal-log/domain/units';
import { round } from 'es-toolkit';

import { NO_BREAK_SPACE, type QuantityFormatter } from '../../../formatting/quantityFormatter';

export const COUNT_UNIT: Unit = { symbol: '', storedValuePerUnit: 1, maxFractionDigits: 2 };

const SERVING_LABEL = '1 serving';

const FRACTION_GLYPHS = new Map([
  [0.25, '¼'],
  [0.33, '⅓'],
  [0.5, '½'],
  [0.67, '⅔'],
  [0.75, '¾'],
]);

/** `½`, `1½`, `2` or `1.2` */
export function formatPortionCount(count: number, formatter: QuantityFormatter): string {
  const wholeCount = Math.floor(count);
  const glyph = FRACTION_GLYPHS.get(round(count - wholeCount, 2));
  if (glyph === undefined) return formatter.formatValue(count, COUNT_UNIT);
  return wholeCount === 0 ? glyph : `${formatter.formatNumber(wholeCount)}${glyph}`;
}

/** `250 g`, `2 slices` or `1 portion` */
export function describeAmount(food: PortionedFood, formatter: QuantityFormatter): string {
  const { amount, unit } = measureFood(food);
  const amountText = isMetricUnit(unit)
    ? formatter.formatValue(amount, UNITS.gram)
    : formatPortionCount(amount, formatter);
  return `${amountText}${NO_BREAK_SPACE}${unit}`;
}

/** Like `describeAmount`, but `1 portion` is `null`, and a serving states its weight. */
export function describePortion(food: PortionedFood, formatter: QuantityFormatter): string | null {
  const weightG = getTotalWeightG(food);
  if (weightG === null && food.portionLabel === null && food.portionFactor === 1) return null;

  const amountText = describeAmount(food, formatter);
  if (weightG === null || food.portionLabel !== SERVING_LABEL) return amountText;
  return `${amountText} (${formatter.formatQuantity(weightG, UNITS.gram, { fractionDigits: 0 })})`;
}
