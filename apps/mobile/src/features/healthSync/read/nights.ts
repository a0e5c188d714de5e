import {
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
  draftUndo,
} from '@workout-meal-log/domain/changes';
import { addDays, type LocalDate } from '@workout-meal-log/domain/dates';
import {
  createRecordedNight,
  deriveSleepNightId,
  type SleepNight,
  sleepNightSchema,
} from '@workout-meal-log/domain/sleep';
import { between, desc, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { readChange } from '../../../database/changeLog';
import { readRow } from '../../../database/rows';
import { healthNights, healthSleepRecords } from '../../../database/tables/health';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { isEditedInApp, readRowHistory } from '../rowHistory';
import type { ReadRun } from './ReadRun';

type OutdatedNight = typeof healthNights.$inferSelect;

/** Newest first. */
export function readOutdatedNights(database: SqliteDatabase): OutdatedNight[] {
  return database
    .select()
    .from(healthNights)
    .where(eq(healthNights.isOutdated, true))
    .orderBy(desc(healthNights.date))
    .all();
}

function buildNight(database: SqliteDatabase, date: LocalDate): SleepNight | null {
  const recordings = database
    .select()
    .from(healthSleepRecords)
    .where(between(healthSleepRecords.endDate, addDays(date, -1), addDays(date, 1)))
    .all();
  // An invalid night, such as one from a tracker that ran for days, counts as no night.
  return sleepNightSchema.safeParse(createRecordedNight(date, recordings)).data ?? null;
}

/**
 * Some trackers delete a night and write it again later. An automatic create cannot restore a
 * deleted row, so the sync undoes its own deletion and then updates the row.
 */
function draftNightCreation(database: SqliteDatabase, night: SleepNight): ChangeDraft[] {
  const lastChange = readRowHistory(database, { entity: 'sleepNight', entityId: night.id }).at(-1);
  const deletion = lastChange && readChange(database, lastChange.id);
  const creation = draftCreate('sleepNight', night);
  if (!deletion) return [creation];
  return [draftUndo(deletion), { ...creation, operation: 'update', before: deletion.before }];
}

function draftNight(
  database: SqliteDatabase,
  date: LocalDate,
  night: SleepNight | null,
): ChangeDraft[] {
  const entityId = deriveSleepNightId(date, 'health');
  if (isEditedInApp(database, { entity: 'sleepNight', entityId })) return [];

  const storedNight = readRow(database, 'sleepNight', entityId);
  if (!storedNight) return night ? draftNightCreation(database, night) : [];
  if (!night) return [draftDelete('sleepNight', storedNight)];
  return [draftSave('sleepNight', storedNight, night)];
}

export function updateNights(
  { log, commitDrafts }: ReadRun,
  outdatedNights: OutdatedNight[],
): void {
  const { database } = log;
  const results = outdatedNights.map((row) => ({ ...row, night: buildNight(database, row.date) }));
  // Only a change in this phone's store is committed, so a night from another phone's store stays.
  const changedResults = results.filter((result) => !isEqual(result.night, result.lastBuiltNight));
  commitDrafts(changedResults.flatMap(({ date, night }) => draftNight(database, date, night)));

  database.transaction(() => {
    for (const { date, night } of results) {
      database
        .update(healthNights)
        .set({ isOutdated: false, lastBuiltNight: night })
        .where(eq(healthNights.date, date))
        .run();
    }
  });
}
