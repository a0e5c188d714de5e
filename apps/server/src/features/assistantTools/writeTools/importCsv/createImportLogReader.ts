import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { DateRange } from '@workout-meal-log/domain/dates';
import { type ImportLogReader, selectNewDrafts } from '@workout-meal-log/domain/importDrafts';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit, partition } from 'es-toolkit';

import { ENTITY_TABLES } from '../../../../database/entityTables';
import { workouts } from '../../../../database/tables/workouts';
import { hasAiConsent } from '../../../garmin';
import { ALL_ROWS, type LogOwner, readRowsInRange } from '../../../logTools';

/** Includes the Garmin workouts that a model may not read, which an import must not duplicate. */
function readAllWorkouts(
  { database, userId }: LogOwner,
  { firstDate, lastDate }: DateRange,
): Promise<Workout[]> {
  return database
    .select(omit(getTableColumns(workouts), ['userId']))
    .from(workouts)
    .where(and(eq(workouts.userId, userId), between(workouts.date, firstDate, lastDate)));
}

function createLogReader(owner: LogOwner): ImportLogReader {
  return {
    async readStoredIds(entity, ids) {
      const table = ENTITY_TABLES[entity];
      // One array parameter, because a statement takes at most 65,535.
      const rows = await owner.database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.userId, owner.userId), sql`${table.id} = any(${sql.param(ids)})`));
      return rows.map(({ id }) => id);
    },
    readWorkouts: (range) => readAllWorkouts(owner, range),
    readPlannedWorkouts: (range) => readRowsInRange(owner, 'plannedWorkout', range, ALL_ROWS),
    readBodyMetrics: (range) => readRowsInRange(owner, 'bodyMetric', range, ALL_ROWS),
    readSleepNights: (range) => readRowsInRange(owner, 'sleepNight', range, ALL_ROWS),
  };
}

function isGarminRowUpdate({ before }: ChangeDraft): boolean {
  return before !== null && 'source' in before && before.source === 'garmin';
}

/** Without consent, a Garmin workout gets no sets: the result and the batch would contain its row. */
export async function selectNewEntries(
  owner: LogOwner,
  fileDrafts: ChangeDraft[],
): Promise<{ drafts: ChangeDraft[]; loggedCount: number }> {
  const { drafts, loggedCount } = await selectNewDrafts(fileDrafts, createLogReader(owner));
  if (await hasAiConsent(owner.database, owner.userId)) return { drafts, loggedCount };

  const [hiddenDrafts, readableDrafts] = partition(drafts, isGarminRowUpdate);
  return { drafts: readableDrafts, loggedCount: loggedCount + hiddenDrafts.length };
}
