import type { LocalDate } from '@workout-meal-log/domain/dates';
import { listNearbyDates } from '@workout-meal-log/domain/externalWorkouts';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';

import type { QueryExecutor } from './connection';
import { plannedWorkouts } from './tables/plans';
import { workouts, workoutSamples } from './tables/workouts';

/** Returns the workouts within a day of any of `dates`. */
export function readNearbyWorkouts(
  executor: QueryExecutor,
  userId: string,
  dates: LocalDate[],
): Promise<Workout[]> {
  const isNearby = inArray(workouts.date, uniq(dates.flatMap(listNearbyDates)));
  return executor
    .select(omit(getTableColumns(workouts), ['userId']))
    .from(workouts)
    .where(and(eq(workouts.userId, userId), isNearby));
}

export async function readSamples(
  executor: QueryExecutor,
  userId: string,
  workoutId: string,
): Promise<WorkoutSamples | null> {
  const [samples] = await executor
    .select(omit(getTableColumns(workoutSamples), ['userId']))
    .from(workoutSamples)
    .where(and(eq(workoutSamples.userId, userId), eq(workoutSamples.id, workoutId)));
  return samples ?? null;
}

export async function readPlan(
  executor: QueryExecutor,
  userId: string,
  plannedId: string,
): Promise<PlannedWorkout | null> {
  const [plan] = await executor
    .select(omit(getTableColumns(plannedWorkouts), ['userId']))
    .from(plannedWorkouts)
    .where(and(eq(plannedWorkouts.userId, userId), eq(plannedWorkouts.id, plannedId)));
  return plan ?? null;
}
