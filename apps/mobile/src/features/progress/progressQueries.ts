import { addDays, type DateRange, type LocalDate } from '@workout-meal-log/domain/dates';
import type { ExerciseResult } from '@workout-meal-log/domain/records';
import type { Workout, WorkoutType } from '@workout-meal-log/domain/workouts';
import { and, between, count, desc, eq, gte, type SQL } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import { ONE_ROW } from '../../database/oneRow';
import { plannedWorkouts } from '../../database/tables/plans';
import { exerciseResults } from '../../database/tables/records';
import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// About twenty years of an exercise that is performed twice a week.
const MAX_CHART_RESULT_COUNT = 2000;

export type WorkoutTotals = Pick<Workout, 'date' | 'type' | 'durationSec' | 'distanceM'>;

export interface DatedExerciseResult extends ExerciseResult {
  date: LocalDate;
}

export function readWorkoutTotals(
  database: SqliteDatabase,
  { firstDate, lastDate }: DateRange,
): WorkoutTotals[] {
  const { date, type, durationSec, distanceM } = workouts;
  return database
    .select({ date, type, durationSec, distanceM })
    .from(workouts)
    .where(between(workouts.date, firstDate, lastDate))
    .all();
}

/** A `type` of `null` matches every type. */
export function countOpenPlans(
  database: SqliteDatabase,
  range: DateRange,
  type: WorkoutType | null = null,
): number {
  const hasType = type === null ? undefined : eq(plannedWorkouts.type, type);
  const isInRange = between(plannedWorkouts.date, range.firstDate, range.lastDate);
  const row = database
    .select({ planCount: count() })
    .from(plannedWorkouts)
    .where(and(isInRange, hasType, eq(plannedWorkouts.status, 'planned')))
    .get();
  return row?.planCount ?? 0;
}

/** Returns workouts newest first. A `type` of `null` matches every type. */
export function readHistoryPage(
  database: SqliteDatabase,
  type: WorkoutType | null,
  page: Page,
): Workout[] {
  return database
    .select()
    .from(workouts)
    .where(type === null ? undefined : eq(workouts.type, type))
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

/** The index is on `startedAt`, whose date in UTC is at most one day before the local date. */
function matchResultsSince(firstDate: LocalDate): SQL | undefined {
  const { date, startedAt } = exerciseResults;
  return and(gte(startedAt, addDays(firstDate, -1)), gte(date, firstDate));
}

/**
 * Returns the results of the `dayCount` days up to the exercise's last workout, oldest first. A
 * `dayCount` of `null` sets no first date.
 */
export function readExerciseResults(
  database: SqliteDatabase,
  exerciseId: string,
  dayCount: number | null,
): DatedExerciseResult[] {
  const matchesExercise = eq(exerciseResults.exerciseId, exerciseId);
  const lastDate = database
    .select({ date: exerciseResults.date })
    .from(exerciseResults)
    .where(matchesExercise)
    .orderBy(desc(exerciseResults.startedAt))
    .limit(ONE_ROW)
    .get()?.date;
  if (!lastDate) return [];

  const isInRange = dayCount === null ? undefined : matchResultsSince(addDays(lastDate, -dayCount));
  return database
    .select()
    .from(exerciseResults)
    .where(and(matchesExercise, isInRange))
    .orderBy(desc(exerciseResults.startedAt))
    .limit(MAX_CHART_RESULT_COUNT)
    .all()
    .reverse();
}
