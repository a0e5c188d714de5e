import { round } from 'es-toolkit';
import pluralize from 'pluralize';

import { UNITS } from '../units';
import type { FoodEntry } from './foodEntry';

// A positive decimal number, then a unit that starts with a letter.
const LABEL_PATTERN = /^(\d+(?:\.\d+)?) ?([a-z].*)$/i;

// The words before any detail: `cup` in `cup, chopped`.
const UNIT_NAME_PATTERN = /^[a-z]+(?: [a-z]+)?(?=$|,| \(| of )/;
// Symbols, sizes and preparations have no plural.
const INVARIABLE_UNIT_PATTERN =
  /\b(?:k?g|[cdm]?l|oz|lb|tbsp|tsp)\b|(?:small|medium|large|jumbo|whole|raw|dry|ed)$/;

type PortionFields = Pick<FoodEntry, 'portionFactor' | 'portionLabel' | 'portionWeightG'>;

export interface Measure {
  amount: number;
  unit: string;
}

function inflectUnit(unit: string, amount: number): string {
  return unit.replace(UNIT_NAME_PATTERN, (name) => {
    if (INVARIABLE_UNIT_PATTERN.test(name)) return name;
    return amount > 1 ? pluralize.plural(name) : pluralize.singular(name);
  });
}

function measureOnePortion({ portionLabel, portionWeightG }: PortionFields): Measure {
  if (portionLabel === null) {
    return portionWeightG === null
      ? { amount: 1, unit: 'portion' }
      : { amount: portionWeightG, unit: UNITS.gram.symbol };
  }
  const [, amountText, unit] = LABEL_PATTERN.exec(portionLabel) ?? [];
  const amount = Number(amountText);
  return unit !== undefined && amount > 0
    ? { amount, unit }
    : { amount: 1, unit: `× ${portionLabel}` };
}

/** Applies the factor to the portion: 1.5 times `2 slices` is 3 `slices`. */
export function measureFood(food: PortionFields): Measure {
  const portion = measureOnePortion(food);
  // Rounding removes the floating-point error of earlier scaling.
  const amount = round(portion.amount * food.portionFactor, 9);
  return { amount, unit: inflectUnit(portion.unit, amount) };
}

/** Returns a label for the whole amount, or `null` when the portion has no label. */
export function createTotalLabel(food: PortionFields): string | null {
  if (food.portionLabel === null || food.portionFactor === 1) return food.portionLabel;
  const { amount, unit } = measureFood(food);
  return `${round(amount, 3)} ${unit}`;
}

export function isMetricUnit(unit: string): boolean {
  return unit === UNITS.gram.symbol || unit === 'ml';
}
