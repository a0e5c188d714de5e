import { UNITS } from '@workout-meal-log/domain/units';

import type { QuantityFormatter } from './quantityFormatter';

/** Formats a fraction from 0 to 1 as a whole percentage. */
export function formatProgress(progress: number, { formatQuantity }: QuantityFormatter): string {
  return formatQuantity(Math.floor(progress * 100), UNITS.percent);
}
