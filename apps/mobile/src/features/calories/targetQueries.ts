import type { Instant, LocalDate } from '@workout-meal-log/domain/dates';
import type { Adjustment, DailyTarget } from '@workout-meal-log/domain/targets';
import { and, desc, eq, lte, ne, type SQL, sql } from 'drizzle-orm';

import { dailyTargets } from '../../database/tables/targets';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

export type AdjustedTarget = DailyTarget & { adjustment: Adjustment };

function readLatestTargets(
  database: SqliteDatabase,
  conditions: SQL[],
  limit: number,
): DailyTarget[] {
  return database
    .select()
    .from(dailyTargets)
    .where(and(...conditions))
    .orderBy(desc(dailyTargets.date), desc(dailyTargets.setAt), desc(dailyTargets.id))
    .limit(limit)
    .all();
}

/** Returns the target in effect on `date`, or `null` when `date` is before the first target. */
export function readDailyTarget(database: SqliteDatabase, date: LocalDate): DailyTarget | null {
  return readLatestTargets(database, [lte(dailyTargets.date, date)], 1)[0] ?? null;
}

/** Returns the latest target up to `date` that is not a weekly adjustment. */
export function readBaseTarget(database: SqliteDatabase, date: LocalDate): DailyTarget | null {
  const conditions = [lte(dailyTargets.date, date), ne(dailyTargets.reason, 'weeklyAdjust')];
  return readLatestTargets(database, conditions, 1)[0] ?? null;
}

/** Returns the targets that would override one for `date` that is set at `setAt`. */
export function readTargetsAfter(
  database: SqliteDatabase,
  date: LocalDate,
  setAt: Instant,
): DailyTarget[] {
  const isLater = sql`(${dailyTargets.date}, ${dailyTargets.setAt}) > (${date}, ${setAt})`;
  return database.select().from(dailyTargets).where(isLater).all();
}

/** Returns the last `limit` weekly adjustments, newest first. */
export function readAdjustedTargets(database: SqliteDatabase, limit: number): AdjustedTarget[] {
  const targets = readLatestTargets(database, [eq(dailyTargets.reason, 'weeklyAdjust')], limit);
  return targets.filter((target): target is AdjustedTarget => target.adjustment !== null);
}
