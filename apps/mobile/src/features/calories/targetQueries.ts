import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { DailyTarget } from '@workout-meal-log/domain/targets';
import { desc, lte } from 'drizzle-orm';

import { dailyTargets } from '../../database/tables/targets';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Returns the target in effect on `date`, or `null` when `date` is before the first target. */
export function readDailyTarget(database: SqliteDatabase, date: LocalDate): DailyTarget | null {
  const target = database
    .select()
    .from(dailyTargets)
    .where(lte(dailyTargets.date, date))
    .orderBy(desc(dailyTargets.date), desc(dailyTargets.setAt), desc(dailyTargets.id))
    .limit(1)
    .get();
  return target ?? null;
}
