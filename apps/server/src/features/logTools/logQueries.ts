import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import type { DateRange, LocalDate } from '@workout-meal-log/domain/dates';
import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { and, between, desc, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { QueryExecutor } from '../../database/connection';
import { ENTITY_TABLES } from '../../database/entityTables';
import { customExercises } from '../../database/tables/exercises';
import { dailyTargets } from '../../database/tables/targets';
import { workouts } from '../../database/tables/workouts';
import { matchAiReadable } from '../garmin';

// Bounds the work of one request, however densely a range is logged.
const DEFAULT_MAX_ROW_COUNT = 2000;

/** The `maxCount` of a caller whose result would be wrong without every row. */
export const ALL_ROWS = Number.MAX_SAFE_INTEGER;

/** The column that orders the rows of one date. */
const ORDER_COLUMNS = {
  bodyMetric: ENTITY_TABLES.bodyMetric.measuredAt,
  dailyTarget: dailyTargets.setAt,
  foodEntry: ENTITY_TABLES.foodEntry.eatenAt,
  plannedWorkout: ENTITY_TABLES.plannedWorkout.title,
  sleepNight: ENTITY_TABLES.sleepNight.end,
  workout: workouts.startedAt,
};

type DatedEntity = keyof typeof ORDER_COLUMNS;

/** Every query reads the rows of this user only. */
export interface LogOwner {
  database: QueryExecutor;
  userId: string;
}

export type WorkoutHeader = Omit<Workout, 'sets' | 'notes'>;

/** Matches the user's rows that a model may read: those from Garmin only with consent. */
export function matchReadableRows({ userId }: LogOwner, entity: EntityName): SQL | undefined {
  const canBeFromGarmin = entity === 'workout' || entity === 'workoutSamples';
  return and(
    eq(ENTITY_TABLES[entity].userId, userId),
    canBeFromGarmin ? matchAiReadable(ENTITY_TABLES[entity]) : undefined,
  );
}

export async function readRowById<Entity extends EntityName>(
  owner: LogOwner,
  entity: Entity,
  entityId: string,
): Promise<RowByEntity[Entity] | null> {
  const table: (typeof ENTITY_TABLES)[EntityName] = ENTITY_TABLES[entity];
  const [row = null] = await owner.database
    .select(omit(getTableColumns(table), ['userId']))
    .from(table)
    .where(and(matchReadableRows(owner, entity), eq(table.id, entityId)));
  // Drizzle types a union of tables by their common columns; ENTITY_TABLES checks the full rows.
  return row as RowByEntity[Entity] | null;
}

export async function readCompletedPlan(
  owner: LogOwner,
  { plannedId }: Workout,
): Promise<PlannedWorkout | null> {
  return plannedId === null ? null : readRowById(owner, 'plannedWorkout', plannedId);
}

/** Returns the newest row first. */
export async function readRowsInRange<Entity extends DatedEntity>(
  owner: LogOwner,
  entity: Entity,
  { firstDate, lastDate }: DateRange,
  maxCount = DEFAULT_MAX_ROW_COUNT,
): Promise<RowByEntity[Entity][]> {
  const table: (typeof ENTITY_TABLES)[DatedEntity] = ENTITY_TABLES[entity];
  const rows = await owner.database
    .select(omit(getTableColumns(table), ['userId']))
    .from(table)
    .where(and(matchReadableRows(owner, entity), between(table.date, firstDate, lastDate)))
    .orderBy(desc(table.date), desc(ORDER_COLUMNS[entity]), desc(table.id))
    .limit(maxCount);
  // The same cast as in readRowById.
  return rows as RowByEntity[Entity][];
}

/** Returns the oldest row first. */
export async function readRowsOfDate<Entity extends DatedEntity>(
  owner: LogOwner,
  entity: Entity,
  date: LocalDate,
): Promise<RowByEntity[Entity][]> {
  const rows = await readRowsInRange(owner, entity, { firstDate: date, lastDate: date });
  return rows.reverse();
}

/** Returns the latest `maxCount` workouts up to `lastDate`, newest first. */
export function readWorkoutHeaders(
  owner: LogOwner,
  lastDate: LocalDate,
  maxCount: number,
): Promise<WorkoutHeader[]> {
  return owner.database
    .select(omit(getTableColumns(workouts), ['userId', 'sets', 'notes']))
    .from(workouts)
    .where(and(matchReadableRows(owner, 'workout'), lte(workouts.date, lastDate)))
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(maxCount);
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
