import type { DateRange, LocalDate } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout, Routine } from '@workout-meal-log/domain/plans';
import { and, between, desc, eq, gt, sql } from 'drizzle-orm';

import { plannedWorkouts, routines } from '../../database/tables/plans';
import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const RECENT_WORKOUT_COUNT = 30;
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

/** Newest first. */
export function readRecentWorkoutTitles(database: SqliteDatabase): string[] {
  const rows = database
    .select({ title: workouts.title })
    .from(workouts)
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(RECENT_WORKOUT_COUNT)
    .all();
  return rows.map(({ title }) => title);
}
