import { countDaysBetween, type DateRange, type LocalDate } from '@workout-meal-log/domain/dates';

import type { DateFormatter } from './dateFormatter';

const YEAR_LENGTH = 'YYYY'.length;

// In a shorter range across New Year, the year of the first date is evident.
const MIN_DAYS_FOR_FIRST_YEAR = 60;

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.startsWith(secondDate.slice(0, YEAR_LENGTH));
}

/** `12 Oct – 18 Oct`, `12 Oct – 18 Oct 2025` in another year, or `2 Mar 2021 – 4 Aug 2026`. */
export function formatDateRange(
  { firstDate, lastDate }: DateRange,
  { formatDate, today }: DateFormatter,
): string {
  const hasFirstYear =
    !isSameYear(firstDate, lastDate) &&
    countDaysBetween(firstDate, lastDate) >= MIN_DAYS_FOR_FIRST_YEAR;
  const hasLastYear = hasFirstYear || !isSameYear(lastDate, today);
  const firstDateText = formatDate(firstDate, hasFirstYear ? 'shortWithYear' : 'short');
  return `${firstDateText} – ${formatDate(lastDate, hasLastYear ? 'shortWithYear' : 'short')}`;
}
