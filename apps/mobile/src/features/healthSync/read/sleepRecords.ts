import { addDays, fromEpochDay, type LocalDate, MS_PER_DAY } from '@workout-meal-log/domain/dates';
import type { HealthSleep } from '@workout-meal-log/domain/health';
import { uniq } from 'es-toolkit';

import { isInList } from '../../../database/isInList';
import { healthNights, healthSleepRecords } from '../../../database/tables/health';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import type { ReadRun } from './ReadRun';

// In every time zone, a record's night ends within a day of the UTC date on which the record ends.
const WAKE_DATE_OFFSETS = [-1, 0, 1];

function markNightsOutdated(database: SqliteDatabase, records: { endDate: LocalDate }[]): void {
  const endDates = uniq(records.map(({ endDate }) => endDate));
  const dates = endDates.flatMap((date) => WAKE_DATE_OFFSETS.map((days) => addDays(date, days)));
  if (dates.length === 0) return;
  database
    .insert(healthNights)
    .values(uniq(dates).map((date) => ({ date, isOutdated: true })))
    .onConflictDoUpdate({ target: healthNights.date, set: { isOutdated: true } })
    .run();
}

function deleteRows(database: SqliteDatabase, externalIds: string[]): void {
  const deletedRows = database
    .delete(healthSleepRecords)
    .where(isInList(healthSleepRecords.externalId, externalIds))
    .returning({ endDate: healthSleepRecords.endDate })
    .all();
  markNightsOutdated(database, deletedRows);
}

function getUtcEndDate({ intervals }: HealthSleep): LocalDate {
  const lastEndMs = Math.max(...intervals.map(({ endMs }) => endMs));
  return fromEpochDay(Math.floor(lastEndMs / MS_PER_DAY));
}

export function deleteSleepRecords({ log: { database } }: ReadRun, externalIds: string[]): void {
  database.transaction(() => deleteRows(database, externalIds));
}

export function saveSleepRecords({ log }: ReadRun, records: HealthSleep[]): void {
  const { database, clock } = log;
  // The zone is stored, so that building a night again after travel does not move its date.
  const deviceTimeZone = clock.getTimeZone();
  const externalIds = records.map(({ externalId }) => externalId);
  const rows = records
    .filter(({ intervals }) => intervals.length > 0)
    .map((record) => ({
      ...record,
      endDate: getUtcEndDate(record),
      timeZone: record.timeZone ?? deviceTimeZone,
    }));

  database.transaction(() => {
    deleteRows(database, externalIds);
    if (rows.length === 0) return;
    database.insert(healthSleepRecords).values(rows).run();
    markNightsOutdated(database, rows);
  });
}
