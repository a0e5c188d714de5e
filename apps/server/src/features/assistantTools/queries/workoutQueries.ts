import type { DateRange } from '@workout-meal-log/domain/dates';
import type { Workout, WorkoutType } from '@workout-meal-log/domain/workouts';
import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';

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

function matchOlderThan({ date, startedAt, id }: Workout): SQL {
  return sql`(${workouts.date}, ${workouts.startedAt}, ${workouts.id}) < (${date}, ${startedAt}, ${id})`;
}

/** Returns the newest workout first. */
export function searchWorkouts(
  owner: LogOwner,
  { firstDate, lastDate, type, title, exerciseId, previousWorkout }: WorkoutFilter,
  maxCount: number,
): Promise<Workout[]> {
  const conditions = [
    matchReadableRows(owner, 'workout'),
    between(workouts.date, firstDate, lastDate),
  ];
  if (type) conditions.push(eq(workouts.type, type));
  if (title) conditions.push(matchSubstring(workouts.title, title));
  if (exerciseId) conditions.push(matchExercise(workouts.sets, exerciseId));
  if (previousWorkout) conditions.push(matchOlderThan(previousWorkout));
  return owner.database
    .select()
    .from(workouts)
    .where(and(...conditions))
    .orderBy(desc(workouts.date), desc(workouts.startedAt), desc(workouts.id))
    .limit(maxCount);
}
