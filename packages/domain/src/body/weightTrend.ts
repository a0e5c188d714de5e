import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate, toEpochDay } from '../dates';
import { computeSlope } from './linearFit';

const SMOOTHING_FACTOR = 0.1;
const MAX_GAP_DAYS = 28;
export const RATE_WINDOW_DAYS = 28;
export const MIN_RATE_SPAN_DAYS = 7;

/**
 * The number of earlier weigh-ins that determine a trend value. Anything older has a weight of
 * 0.9 ** 150, about 1e-7, so a query can stop there.
 */
export const TREND_WARM_UP_COUNT = 150;

export interface WeighIn {
  date: LocalDate;
  weightKg: number;
}

export interface TrendPoint extends WeighIn {
  trendKg: number;
}

/** After a gap, `weighIn` seeds the trend again. */
export function isTrendGap(previous: WeighIn, weighIn: WeighIn): boolean {
  return countDaysBetween(previous.date, weighIn.date) > MAX_GAP_DAYS;
}

function computeNextTrendKg(previous: TrendPoint | undefined, weighIn: WeighIn): number {
  if (!previous || isTrendGap(previous, weighIn)) return weighIn.weightKg;
  return previous.trendKg + SMOOTHING_FACTOR * (weighIn.weightKg - previous.trendKg);
}

/** Computes the exponential moving average of `weighIns`, which must be in time order. */
export function computeWeightTrend(weighIns: WeighIn[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const weighIn of weighIns) {
    const trendKg = computeNextTrendKg(points.at(-1), weighIn);
    points.push({ date: weighIn.date, weightKg: weighIn.weightKg, trendKg });
  }
  return points;
}

/** Fits the last 28 days of `trend`; returns `null` when they span less than a week. */
export function computeTrendRateKgPerWeek(trend: TrendPoint[]): number | null {
  const lastPoint = trend.at(-1);
  if (!lastPoint) return null;

  const windowStartDate = addDays(lastPoint.date, -RATE_WINDOW_DAYS);
  const points = trend.filter(({ date }) => date > windowStartDate);
  const [firstPoint = lastPoint] = points;
  if (countDaysBetween(firstPoint.date, lastPoint.date) < MIN_RATE_SPAN_DAYS) return null;

  return computeSlope(
    points.map(({ date, trendKg }) => ({ x: toEpochDay(date) / DAYS_PER_WEEK, y: trendKg })),
  );
}
