import {
  createPortionedFood,
  type PortionedFood,
  truncateToName,
} from '@workout-meal-log/domain/nutrition';
import { parseDecimal } from '@workout-meal-log/domain/units';
import { upperFirst } from 'es-toolkit';

import { MACROS } from '../../../components/macros';

export const QUICK_ADD_DESCRIPTION = 'Quick add';

// `45 g protein` or `45p`.
const MACRO_PATTERN = /,? (\d{1,4}(?:[.,]\d)?) ?g? ?(protein|carbs?|fat|[pcf])\b/gi;
// A name does not end in a digit, so that `1 200 kcal` is not 200 kcal of "1".
const CALORIES_PATTERN = /^(?:(.*[^\d,:])[,:]? )?([1-9]\d{0,5}) ?(k?cals?|calories)?$/i;

/** Reads `450`, `450 kcal 30 g protein` or `ramen 450 kcal`. Returns `null` for other text. */
export function parseQuickAdd(typedText: string): PortionedFood | null {
  const text = typedText.trim().replace(/\s+/g, ' ');
  const [, name, digits, energyUnit] = CALORIES_PATTERN.exec(text.replace(MACRO_PATTERN, '')) ?? [];
  // Beside other words, a number without a unit is a count, as in "eggs 2".
  if (energyUnit === undefined && digits !== text) return null;

  const nutrients = { kcal: Number(digits), proteinG: 0, carbsG: 0, fatG: 0 };
  for (const [, weightText = '', macroName = ''] of text.matchAll(MACRO_PATTERN)) {
    const macro = MACROS.find(({ initial }) => macroName.toUpperCase().startsWith(initial));
    if (macro) nutrients[macro.field] = parseDecimal(weightText) ?? 0;
  }
  const description = upperFirst(truncateToName(name ?? QUICK_ADD_DESCRIPTION));
  return createPortionedFood({ ...nutrients, description, source: 'manual' });
}
