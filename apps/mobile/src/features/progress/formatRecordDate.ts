import type { PersonalRecord } from '@workout-meal-log/domain/records';

import type { Formatter } from '../../formatting/FormatterContext';

/** `Today`, `12 Oct` or `2025`, which fits beside the value of a record. */
export function formatRecordDate(
  { date }: PersonalRecord,
  { today, formatDate }: Formatter,
): string {
  if (date === today) return 'Today';
  const year = date.slice(0, 'YYYY'.length);
  return today.startsWith(year) ? formatDate(date, 'short') : year;
}
