import type { EntityName } from '@workout-meal-log/domain/changes';
import type { DateRange } from '@workout-meal-log/domain/dates';
import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import type { ImportLogReader } from '@workout-meal-log/domain/importDrafts';
import { between, type Column, inArray, type SQL, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '../../database/entityTables';
import { bodyMetrics } from '../../database/tables/body';
import { customExercises } from '../../database/tables/exercises';
import { plannedWorkouts } from '../../database/tables/plans';
import { sleepNights } from '../../database/tables/sleep';
import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

export function readCustomExercises(database: SqliteDatabase): CustomExercise[] {
  return database.select().from(customExercises).all();
}

function readStoredIds(database: SqliteDatabase, entity: EntityName, ids: string[]): string[] {
  const table = ENTITY_TABLES[entity];
  // One JSON parameter holds any number of ids; SQLite limits the number of parameters.
  const idList = sql`(select value from json_each(${JSON.stringify(ids)}))`;
  const rows = database.select({ id: table.id }).from(table).where(inArray(table.id, idList)).all();
  return rows.map(({ id }) => id);
}

function isInRange(table: { date: Column }, { firstDate, lastDate }: DateRange): SQL {
  return between(table.date, firstDate, lastDate);
}

export function createImportLogReader(database: SqliteDatabase): ImportLogReader {
  return {
    readStoredIds: (entity, ids) => Promise.resolve(readStoredIds(database, entity, ids)),
    readWorkouts: (range) => database.select().from(workouts).where(isInRange(workouts, range)),
    readPlannedWorkouts: (range) =>
      database.select().from(plannedWorkouts).where(isInRange(plannedWorkouts, range)),
    readSleepNights: (range) =>
      database.select().from(sleepNights).where(isInRange(sleepNights, range)),
    readBodyMetrics: (range) =>
      database.select().from(bodyMetrics).where(isInRange(bodyMetrics, range)),
  };
}
