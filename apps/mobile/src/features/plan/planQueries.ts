import type { DateRange, LocalDate } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout, Routine } from '@workout-meal-log/domain/plans';
import { and, between, eq, gt, sql } from 'drizzle-orm';

import { plannedWorkouts, routines } from '../../database/tables/plans';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const PLAN_ORDER = [plannedWorkouts.date, plannedWorkouts.title, plannedWorkouts.id];

export function readPlansInRange(database: SqliteDatabase, range: DateRange): PlannedWorkout[] {
  return database
    .select()
    .from(plannedWorkouts)
    .where(between(plannedWorkouts.date, range.firstDate, range.lastDate))
    .orderBy(...PLAN_ORDER)
    .all();
}

/** Returns the first open planned workout after `date`. */
export function readNextPlan(database: SqliteDatabase, date: LocalDate): PlannedWorkout | null {
  const plan = database
    .select()
    .from(plannedWorkouts)
    .where(and(gt(plannedWorkouts.date, date), eq(plannedWorkouts.status, 'planned')))
    .orderBy(...PLAN_ORDER)
    .limit(1)
    .get();
  return plan ?? null;
}

/** Returns every routine of the user, by title. Their number does not grow with the history. */
export function readRoutines(database: SqliteDatabase): Routine[] {
  return database
    .select()
    .from(routines)
    .orderBy(sql`${routines.title} collate nocase`, routines.id)
    .all();
}
