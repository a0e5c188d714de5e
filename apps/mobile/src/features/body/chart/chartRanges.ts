import { addDays, type DateRange, type LocalDate, MIN_DATE } from '@workout-meal-log/domain/dates';

export const CHART_RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

const HISTORY_DAYS = { month: 30, quarter: 91, halfYear: 182, year: 365 };
const SHORT_PROJECTION_DAYS = 14;
const LONG_PROJECTION_DAYS = 28;

export function getHistoryDates(range: ChartRange, today: LocalDate): DateRange {
  const firstDate = range === 'all' ? MIN_DATE : addDays(today, -HISTORY_DAYS[range]);
  return { firstDate, lastDate: today };
}

export function getProjectionDate(range: ChartRange, today: LocalDate): LocalDate {
  return addDays(today, range === 'month' ? SHORT_PROJECTION_DAYS : LONG_PROJECTION_DAYS);
}
