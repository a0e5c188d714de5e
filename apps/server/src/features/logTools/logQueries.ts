import type { RowByEntity } from '@workout-meal-log/domain/changes';
import type { DateRange, LocalDate } from '@workout-meal-log/domain/dates';
import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import type { HeartRateSample, Workout } from '@workout-meal-log/domain/workouts';
import { and, between, desc, eq, getTableColumns, lte } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { Database } from '../../database/connection';
import { ENTITY_TABLES } from '../../database/entityTables';
import { readRows } from '../../database/rows';
import { customExercises } from '../../database/tables/exercises';
import { dailyTargets } from '../../database/tables/targets';
import { workouts, workoutSamples } from '../../database/tables/workouts';

// Bounds the work of one request, however densely a range is logged.
const MAX_ROW_COUNT = 2000;

/** The column that orders the rows of one date. */
const ORDER_COLUMNS = {
  bodyMetric: ENTITY_TABLES.bodyMetric.measuredAt,
  foodEntry: ENTITY_TABLES.foodEntry.eatenAt,
  plannedWorkout: ENTITY_TABLES.plannedWorkout.title,
  sleepNight: ENTITY_TABLES.sleepNight.end,
  workout: workouts.startedAt,
};

/** Every query reads the rows of this user only. */
export interface LogOwner {
  database: Database;
  userId: string;
}

export type WorkoutHeader = Omit<Workout, 'sets' | 'notes'>;

export async function readRowById<Entity extends keyof RowByEntity>(
  { database, userId }: LogOwner,
  entity: Entity,
  entityId: string,
): Promise<RowByEntity[Entity] | null> {
  const [row = null] = (await readRows(database, userId, [{ entity, entityId }])).values();
  // The only reference is to `entity`.
  return row as RowByEntity[Entity] | null;
}

/** Returns the newest row first. */
export async function readRowsInRange<Entity extends keyof typeof ORDER_COLUMNS>(
  { database, userId }: LogOwner,
  entity: Entity,
  { firstDate, lastDate }: DateRange,
): Promise<RowByEntity[Entity][]> {
  const table: (typeof ENTITY_TABLES)[keyof typeof ORDER_COLUMNS] = ENTITY_TABLES[entity];
  const rows = await database
    .select(omit(getTableColumns(table), ['userId']))
    .from(table)
    .where(and(eq(table.userId, userId), between(table.date, firstDate, lastDate)))
    .orderBy(desc(table.date), desc(ORDER_COLUMNS[entity]))
    .limit(MAX_ROW_COUNT);
  // Drizzle types a union of tables by their common columns; ENTITY_TABLES checks the full rows.
  return rows as RowByEntity[Entity][];
}

/** Returns the latest `maxCount` workouts up to `lastDate`, newest first. */
export function readWorkoutHeaders(
  { database, userId }: LogOwner,
  lastDate: LocalDate,
  maxCount: number,
): Promise<WorkoutHeader[]> {
  return database
    .select(omit(getTableColumns(workouts), ['userId', 'sets', 'notes']))
    .from(workouts)
    .where(and(eq(workouts.userId, userId), lte(workouts.date, lastDate)))
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(maxCount);
}

export async function readHeartRates(
  { database, userId }: LogOwner,
  workoutId: string,
): Promise<HeartRateSample[]> {
  const [samples] = await database
    .select({ heartRates: workoutSamples.heartRates })
    .from(workoutSamples)
    .where(and(eq(workoutSamples.userId, userId), eq(workoutSamples.id, workoutId)));
  return samples?.heartRates ?? [];
}

/** Returns the target that applies on `date`. */
export async function readTarget(
  { database, userId }: LogOwner,
  date: LocalDate,
): Promise<Nutrients | null> {
  const [target = null] = await database
    .select(pick(getTableColumns(dailyTargets), ['kcal', 'proteinG', 'carbsG', 'fatG']))
    .from(dailyTargets)
    .where(and(eq(dailyTargets.userId, userId), lte(dailyTargets.date, date)))
    .orderBy(desc(dailyTargets.date), desc(dailyTargets.setAt))
    .limit(1);
  return target;
}

export function readCustomExercises({ database, userId }: LogOwner): Promise<CustomExercise[]> {
  return database.select().from(customExercises).where(eq(customExercises.userId, userId));
}
