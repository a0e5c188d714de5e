import type { DateRange } from '@workout-meal-log/domain/dates';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { between } from 'drizzle-orm';

import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Returns the workouts of the dates in `range`, oldest first. */
export function readWorkoutsInRange(database: SqliteDatabase, range: DateRange): Workout[] {
  return database
    .select()
    .from(workouts)
    .where(between(workouts.date, range.firstDate, range.lastDate))
    .orderBy(workouts.date, workouts.startedAt)
    .all();
}
