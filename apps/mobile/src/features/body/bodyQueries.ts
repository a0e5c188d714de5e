import {
  type BodyMetric,
  computeWeightTrend,
  TREND_WARM_UP_COUNT,
  type TrendPoint,
  type WeighIn,
} from '@workout-meal-log/domain/body';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { and, desc, isNotNull, lte, sql } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import { bodyMetrics } from '../../database/tables/body';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// Covers the 28 days of the weekly rate at up to three weigh-ins a day.
const LATEST_TREND_POINT_COUNT = 84;

const NEWEST_FIRST = [desc(bodyMetrics.date), desc(bodyMetrics.measuredAt), desc(bodyMetrics.id)];

/** Returns the last `limit` weigh-ins up to `lastDate`, oldest first. */
export function readLatestWeighIns(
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

export function readBodyMetricPage(database: SqliteDatabase, page: Page): BodyMetric[] {
  return database
    .select()
    .from(bodyMetrics)
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
}
