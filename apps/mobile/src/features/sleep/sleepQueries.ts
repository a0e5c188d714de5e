import type { DateRange, LocalDate } from '@workout-meal-log/domain/dates';
import { selectOneNightPerDate, type SleepNight } from '@workout-meal-log/domain/sleep';
import { between, desc, lte } from 'drizzle-orm';

import { sleepNights } from '../../database/tables/sleep';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Returns one night per wake date, oldest first. */
export function readNightsInRange(database: SqliteDatabase, range: DateRange): SleepNight[] {
  const nights = database
    .select()
    .from(sleepNights)
    .where(between(sleepNights.date, range.firstDate, range.lastDate))
    .all();
  return selectOneNightPerDate(nights);
}

export function readNight(database: SqliteDatabase, date: LocalDate): SleepNight | null {
  return readNightsInRange(database, { firstDate: date, lastDate: date })[0] ?? null;
}

export function readLatestNight(database: SqliteDatabase, lastDate: LocalDate): SleepNight | null {
  const latest = database
    .select({ date: sleepNights.date })
    .from(sleepNights)
    .where(lte(sleepNights.date, lastDate))
    .orderBy(desc(sleepNights.date))
    .limit(1)
    .get();
  return latest ? readNight(database, latest.date) : null;
}
