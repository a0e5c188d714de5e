import type { DateRange } from '@workout-meal-log/domain/dates';

import type { DateFormatter } from '../../../formatting/dateFormatter';

const YEAR_LENGTH = 'YYYY'.length;

/** `12 Oct – 18 Oct`, with the year when the range ends in another one. */
export function formatDateRange(
  { firstDate, lastDate }: DateRange,
  { formatDate, today }: DateFormatter,
): string {
  const endsThisYear = lastDate.startsWith(today.slice(0, YEAR_LENGTH));
  const lastDateText = formatDate(lastDate, endsThisYear ? 'short' : 'shortWithYear');
  return `${formatDate(firstDate, 'short')} – ${lastDateText}`;
}
