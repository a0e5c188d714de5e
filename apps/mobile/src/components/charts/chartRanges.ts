import { addDays, type DateRange, type LocalDate, MIN_DATE } from '@workout-meal-log/domain/dates';

export const CHART_RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

/** `null` for the whole history. */
export const RANGE_DAY_COUNTS = { month: 30, quarter: 91, halfYear: 182, year: 365, all: null };

export function getHistoryDates(range: ChartRange, today: LocalDate): DateRange {
  const dayCount = RANGE_DAY_COUNTS[range];
  const firstDate = dayCount === null ? MIN_DATE : addDays(today, -dayCount);
  return { firstDate, lastDate: today };
}
