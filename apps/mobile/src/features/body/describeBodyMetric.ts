import type { BodyMetric } from '@workout-meal-log/domain/body';
import { UNITS } from '@workout-meal-log/domain/units';
import { compact } from 'es-toolkit';

import type { Formatter } from '../../formatting/FormatterContext';

/** Returns the measurements other than the weight, such as `Waist 86.5 cm`. */
export function describeOptionalMeasurements(
  { waistCm, bodyFatPct }: BodyMetric,
  { formatQuantity, units }: Formatter,
): string[] {
  return compact([
    waistCm !== null && `Waist ${formatQuantity(waistCm, units.length)}`,
    bodyFatPct !== null && `Fat ${formatQuantity(bodyFatPct, UNITS.percent)}`,
  ]);
}
