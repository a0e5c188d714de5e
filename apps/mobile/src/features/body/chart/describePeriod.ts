import { countDaysBetween, type LocalDate } from '@workout-meal-log/domain/dates';

import type { Formatter } from '../../../formatting/FormatterContext';

const MAX_COUNTED_DAYS = 100;

/** Returns `over 30 days`, or `since Apr 2026` for a long period. */
export function describePeriod(
  firstDate: LocalDate,
  lastDate: LocalDate,
  { formatCount, formatDate }: Formatter,
): string {
  const dayCount = countDaysBetween(firstDate, lastDate);
  return dayCount > MAX_COUNTED_DAYS
    ? `since ${formatDate(firstDate, 'monthShort')}`
    : `over ${formatCount(dayCount, 'day')}`;
}
