import { ENTITY_TABLES } from '../../database/entityTables';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

export const ENTRY_ENTITIES = [
  'foodEntry',
  'bodyMetric',
  'sleepNight',
  'workout',
  'plannedWorkout',
] as const;

export function hasAnyEntry(database: SqliteDatabase): boolean {
  return ENTRY_ENTITIES.some((entity) => {
    const table = ENTITY_TABLES[entity];
    return database.select({ id: table.id }).from(table).limit(1).get() !== undefined;
  });
}
