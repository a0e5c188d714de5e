import { addDays, type LocalDate } from '@workout-meal-log/domain/dates';

import type { ChartRange } from '../../../components/charts/chartRanges';

const SHORT_PROJECTION_DAYS = 14;
const LONG_PROJECTION_DAYS = 28;

export function getProjectionDate(range: ChartRange, today: LocalDate): LocalDate {
  return addDays(today, range === 'month' ? SHORT_PROJECTION_DAYS : LONG_PROJECTION_DAYS);
}
