import type { EntityName } from '@workout-meal-log/domain/changes';
import type { DateRange } from '@workout-meal-log/domain/dates';
import type { ImportLogReader } from '@workout-meal-log/domain/importDrafts';
import { between, type Column, type SQL } from 'drizzle-orm';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { ENTITY_TABLES } from './entityTables';
import { isInList } from './isInList';
import { bodyMetrics } from './tables/body';
import { foodEntries } from './tables/food';
import { plannedWorkouts } from './tables/plans';
import { sleepNights } from './tables/sleep';
import { workouts } from './tables/workouts';

function readStoredIds(database: SqliteDatabase, entity: EntityName, ids: string[]): string[] {
  const table = ENTITY_TABLES[entity];
  const rows = database.select({ id: table.id }).from(table).where(isInList(table.id, ids)).all();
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
    readFoodEntries: (range) =>
      database.select().from(foodEntries).where(isInRange(foodEntries, range)),
    readBodyMetrics: (range) =>
      database.select().from(bodyMetrics).where(isInRange(bodyMetrics, range)),
  };
}
