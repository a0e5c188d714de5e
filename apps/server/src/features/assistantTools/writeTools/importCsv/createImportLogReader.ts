import type { ImportLogReader } from '@workout-meal-log/domain/importDrafts';
import { and, eq, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '../../../../database/entityTables';
import { ALL_ROWS, type LogOwner, readRowsInRange } from '../../../logTools';

/** Omits the Garmin workouts that a model may not read. `mergeDuplicateWorkouts` handles those. */
export function createImportLogReader(owner: LogOwner): ImportLogReader {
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
    readWorkouts: (range) => readRowsInRange(owner, 'workout', range, ALL_ROWS),
    readPlannedWorkouts: (range) => readRowsInRange(owner, 'plannedWorkout', range, ALL_ROWS),
    readFoodEntries: (range) => readRowsInRange(owner, 'foodEntry', range, ALL_ROWS),
    readBodyMetrics: (range) => readRowsInRange(owner, 'bodyMetric', range, ALL_ROWS),
    readSleepNights: (range) => readRowsInRange(owner, 'sleepNight', range, ALL_ROWS),
  };
}
