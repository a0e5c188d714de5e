import type { BodyMetric } from '@workout-meal-log/domain/body';
import { formatNumberInput, UNITS } from '@workout-meal-log/domain/units';
import { compact } from 'es-toolkit';

import type { Formatter } from '../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../formatting/quantityFormatter';

/** Formats a logged weight with the decimals that it has, and at least one: `80.0 kg`, `72.05 kg`. */
export function formatBodyWeight(weightKg: number, { formatWeight, units }: Formatter): string {
  const isWholeNumber = Number.isInteger(Number(formatNumberInput(weightKg, units.weight)));
  return formatWeight(weightKg, isWholeNumber ? { fractionDigits: 1 } : undefined);
}

/** Returns the measurements other than the weight, such as `Waist 86.5 cm`. */
export function describeOptionalMeasurements(
  { waistCm, bodyFatPct }: BodyMetric,
  { formatQuantity, units }: Formatter,
): string[] {
  return compact([
    waistCm !== null && `Waist ${formatQuantity(waistCm, units.length, { fractionDigits: 1 })}`,
    bodyFatPct !== null && `Fat${NO_BREAK_SPACE}${formatQuantity(bodyFatPct, UNITS.percent)}`,
  ]);
}
