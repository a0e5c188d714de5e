import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '@workout-meal-log/domain/dates';

/** Returns the seven nights that contain `date`. Pages count back from `today`, so the latest is full. */
export function getSleepWeek(date: LocalDate, today: LocalDate): DateRange {
  const weekOffset = Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK);
  const lastDate = addDays(today, -weekOffset * DAYS_PER_WEEK);
  return { firstDate: addDays(lastDate, 1 - DAYS_PER_WEEK), lastDate };
}
