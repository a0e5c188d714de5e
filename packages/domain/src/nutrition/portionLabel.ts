import { round } from 'es-toolkit';

import { UNITS } from '../units';
import type { FoodEntry } from './foodEntry';

// A positive decimal number, then a unit that starts with a letter.
const LABEL_PATTERN = /^(\d+(?:\.\d+)?) ?([a-z].*)$/i;

// Other words, such as "large" and "tbsp", have no plural.
const COUNTABLE_NOUNS =
  'bag ball bar biscuit bottle bowl breast burger burrito cake can chop clove cone container cookie ' +
  'cube cup drumstick egg fillet fruit handful head link mug pack packet piece pint pizza plate ' +
  'portion pot rasher roll scoop serving shot skewer slice spear square stalk steak stick strip ' +
  'tablespoon taco teaspoon thigh tin tub wedge wing wrap';
const NOUN_PATTERN = new RegExp(`^([a-z]+ )??(${COUNTABLE_NOUNS.replaceAll(' ', '|')})s?\\b`);
const SIBILANT_NOUN_PATTERN =
  /^([a-z]+ )??(box|bunch|dash|dish|glass|pinch|pouch|sandwich|splash)(?:es)?\b/;

type PortionFields = Pick<FoodEntry, 'portionFactor' | 'portionLabel' | 'portionWeightG'>;

export interface Measure {
  amount: number;
  unit: string;
}

function inflectUnit(unit: string, amount: number): string {
  const isPlural = amount > 1;
  return unit
    .replace(NOUN_PATTERN, isPlural ? '$1$2s' : '$1$2')
    .replace(SIBILANT_NOUN_PATTERN, isPlural ? '$1$2es' : '$1$2');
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
