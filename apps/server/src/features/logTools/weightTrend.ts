import {
  computeTrendRateKgPerWeek,
  computeWeightTrend,
  TREND_WARM_UP_COUNT,
  type TrendPoint,
  type WeighIn,
} from '@workout-meal-log/domain/body';
import { addDays, type DateRange } from '@workout-meal-log/domain/dates';
import { and, between, desc, eq, isNotNull, lt, type SQL, sql } from 'drizzle-orm';

import { bodyMetrics } from '../../database/tables/body';
import { ALL_ROWS, type LogOwner } from './logQueries';
import type { UserLog } from './userLog';

// An older weigh-in says nothing about the current weight.
const CURRENT_WEIGHT_DAYS = 150;

interface WeightTrend {
  points: TrendPoint[];
  /** At the last point. */
  rateKgPerWeek: number | null;
}

type CurrentWeight = TrendPoint & Pick<WeightTrend, 'rateKgPerWeek'>;

/** Returns the latest `maxCount` weigh-ins that match `condition`, oldest first. */
async function readWeighIns(
  { database, userId }: LogOwner,
  condition: SQL,
  maxCount: number,
): Promise<WeighIn[]> {
  const weighIns = await database
    .select({ date: bodyMetrics.date, weightKg: sql<number>`${bodyMetrics.weightKg}` })
    .from(bodyMetrics)
    .where(and(eq(bodyMetrics.userId, userId), isNotNull(bodyMetrics.weightKg), condition))
    .orderBy(desc(bodyMetrics.date), desc(bodyMetrics.measuredAt))
    .limit(maxCount);
  return weighIns.reverse();
}

export async function readWeightTrend(
  owner: LogOwner,
  { firstDate, lastDate }: DateRange,
): Promise<WeightTrend> {
  const trend = computeWeightTrend([
    ...(await readWeighIns(owner, lt(bodyMetrics.date, firstDate), TREND_WARM_UP_COUNT)),
    ...(await readWeighIns(owner, between(bodyMetrics.date, firstDate, lastDate), ALL_ROWS)),
  ]);
  const points = trend.filter(({ date }) => date >= firstDate);
  return { points, rateKgPerWeek: points.length > 0 ? computeTrendRateKgPerWeek(trend) : null };
}

export async function readCurrentWeight(log: UserLog): Promise<CurrentWeight | null> {
  const range = { firstDate: addDays(log.today, -CURRENT_WEIGHT_DAYS), lastDate: log.today };
  const { points, rateKgPerWeek } = await readWeightTrend(log, range);
  const lastPoint = points.at(-1);
  return lastPoint ? { ...lastPoint, rateKgPerWeek } : null;
}
