import {
  type BodyMetric,
  computeWeightTrend,
  TREND_WARM_UP_COUNT,
  type TrendPoint,
  type WeighIn,
} from '@workout-meal-log/domain/body';
import { addDays, type DateRange, type LocalDate } from '@workout-meal-log/domain/dates';
import { and, between, desc, isNotNull, lte, sql } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import { bodyMetrics } from '../../database/tables/body';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// Covers the 28 days of the weekly rate at up to three weigh-ins a day.
const LATEST_TREND_POINT_COUNT = 84;

const OLDEST_FIRST = [bodyMetrics.date, bodyMetrics.measuredAt, bodyMetrics.id];
const NEWEST_FIRST = [desc(bodyMetrics.date), desc(bodyMetrics.measuredAt), desc(bodyMetrics.id)];

export type MeasurementColumn = 'weightKg' | 'waistCm' | 'bodyFatPct';

/** One value of a body metric, in its stored unit. */
export interface Measurement {
  metricId: string;
  date: LocalDate;
  value: number;
}

/** Returns the last `limit` weigh-ins up to `lastDate`, oldest first. */
function readLatestWeighIns(
  database: SqliteDatabase,
  lastDate: LocalDate,
  limit: number,
): WeighIn[] {
  return database
    .select({ date: bodyMetrics.date, weightKg: sql<number>`${bodyMetrics.weightKg}` })
    .from(bodyMetrics)
    .where(and(lte(bodyMetrics.date, lastDate), isNotNull(bodyMetrics.weightKg)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all()
    .reverse();
}

/** Returns the most recent trend points up to `lastDate`, oldest first. */
export function readLatestTrend(database: SqliteDatabase, lastDate: LocalDate): TrendPoint[] {
  const weighInCount = TREND_WARM_UP_COUNT + LATEST_TREND_POINT_COUNT;
  const trend = computeWeightTrend(readLatestWeighIns(database, lastDate, weighInCount));
  return trend.slice(-LATEST_TREND_POINT_COUNT);
}

/** Returns the trend points of `range`, oldest first. */
export function readTrendInRange(
  database: SqliteDatabase,
  { firstDate, lastDate }: DateRange,
): TrendPoint[] {
  const warmUp = readLatestWeighIns(database, addDays(firstDate, -1), TREND_WARM_UP_COUNT);
  const weighIns = database
    .select({ date: bodyMetrics.date, weightKg: sql<number>`${bodyMetrics.weightKg}` })
    .from(bodyMetrics)
    .where(and(between(bodyMetrics.date, firstDate, lastDate), isNotNull(bodyMetrics.weightKg)))
    .orderBy(...OLDEST_FIRST)
    .all();
  return computeWeightTrend([...warmUp, ...weighIns]).slice(warmUp.length);
}

/** Returns the last `limit` values of `column` in `range`, oldest first. */
export function readMeasurements(
  database: SqliteDatabase,
  column: MeasurementColumn,
  { firstDate, lastDate }: DateRange,
  limit = Number.MAX_SAFE_INTEGER,
): Measurement[] {
  return database
    .select({
      metricId: bodyMetrics.id,
      date: bodyMetrics.date,
      value: sql<number>`${bodyMetrics[column]}`,
    })
    .from(bodyMetrics)
    .where(and(between(bodyMetrics.date, firstDate, lastDate), isNotNull(bodyMetrics[column])))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all()
    .reverse();
}

export function readBodyMetricPage(database: SqliteDatabase, page: Page): BodyMetric[] {
  return database
    .select()
    .from(bodyMetrics)
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
}
