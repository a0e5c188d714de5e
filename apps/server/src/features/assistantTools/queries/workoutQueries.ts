import type { DateRange } from '@workout-meal-log/domain/dates';
import type { Workout, WorkoutType } from '@workout-meal-log/domain/workouts';
import { and, between, count, desc, eq, type SQL, sql, sum } from 'drizzle-orm';

import { workouts } from '../../../database/tables/workouts';
import { type LogOwner, matchReadableRows } from '../../logTools';
import { matchExercise, matchSubstring } from './conditions';

interface WorkoutFilter extends DateRange {
  type?: WorkoutType;
  title?: string;
  exerciseId?: string;
  /** Matches the workouts that follow this one in the order of the result. */
  previousWorkout?: Workout;
}

/** A sum is `null` when no workout has a value. */
export interface WorkoutTotals {
  workoutCount: number;
  durationSec: number | null;
  distanceM: number | null;
}

function matchOlderThan({ date, startedAt, id }: Workout): SQL {
  return sql`(${workouts.date}, ${workouts.startedAt}, ${workouts.id}) < (${date}, ${startedAt}, ${id})`;
}

function matchFilter(
  owner: LogOwner,
  { firstDate, lastDate, type, title, exerciseId, previousWorkout }: WorkoutFilter,
): SQL | undefined {
  const conditions = [
    matchReadableRows(owner, 'workout'),
    between(workouts.date, firstDate, lastDate),
  ];
  if (type) conditions.push(eq(workouts.type, type));
  if (title) conditions.push(matchSubstring(workouts.title, title));
  if (exerciseId) conditions.push(matchExercise(workouts.sets, exerciseId));
  if (previousWorkout) conditions.push(matchOlderThan(previousWorkout));
  return and(...conditions);
}

/** Returns the newest workout first. */
export function searchWorkouts(
  owner: LogOwner,
  filter: WorkoutFilter,
  maxCount: number,
): Promise<Workout[]> {
  return owner.database
    .select()
    .from(workouts)
    .where(matchFilter(owner, filter))
    .orderBy(desc(workouts.date), desc(workouts.startedAt), desc(workouts.id))
    .limit(maxCount);
}

export async function sumWorkouts(
  owner: LogOwner,
  filter: WorkoutFilter,
): Promise<WorkoutTotals | undefined> {
  const [totals] = await owner.database
    .select({
      workoutCount: count(),
      durationSec: sum(workouts.durationSec).mapWith(Number),
      distanceM: sum(workouts.distanceM).mapWith(Number),
    })
    .from(workouts)
    .where(matchFilter(owner, filter));
  return totals;
}
