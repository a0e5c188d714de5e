import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import { measureCoverage, type WeighInCoverage } from './weighInCoverage';
import {
  computeTrendRateKgPerWeek,
  RATE_WINDOW_DAYS,
  type TrendPoint,
  type WeighIn,
} from './weightTrend';

export interface TrendSummary {
  lastPoint: TrendPoint | null;
  /** Of the last 28 days. */
  coverage: WeighInCoverage;
  /** `null` while `coverage` is insufficient. */
  rateKgPerWeek: number | null;
}

export function summarizeTrend(trend: TrendPoint[], today: LocalDate): TrendSummary {
  const windowStartDate = addDays(today, -RATE_WINDOW_DAYS);
  const coverage = measureCoverage(trend.filter(({ date }) => date > windowStartDate));
  return {
    lastPoint: trend.at(-1) ?? null,
    coverage,
    rateKgPerWeek: coverage.isSufficient ? computeTrendRateKgPerWeek(trend) : null,
  };
}

/** Continues the trend at its rate. Returns its last point and the one on `date`, or no points. */
export function projectTrend(
  { lastPoint, rateKgPerWeek }: TrendSummary,
  date: LocalDate,
): WeighIn[] {
  if (!lastPoint || rateKgPerWeek === null) return [];
  const weekCount = countDaysBetween(lastPoint.date, date) / DAYS_PER_WEEK;
  return [
    { date: lastPoint.date, weightKg: lastPoint.trendKg },
    { date, weightKg: lastPoint.trendKg + rateKgPerWeek * weekCount },
  ];
}
