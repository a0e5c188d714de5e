import { type ChangeDraft, draftDelete } from '@workout-meal-log/domain/changes';
import * as planCompletion from '@workout-meal-log/domain/planCompletion';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { eq } from 'drizzle-orm';

import { readRow } from '../../database/rows';
import { plannedWorkouts } from '../../database/tables/plans';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Drafts `workout`, and the completion of that day's planned workout of the same type. */
export function draftNewWorkout(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const plans = database
    .select()
    .from(plannedWorkouts)
    .where(eq(plannedWorkouts.date, workout.date))
    .all();
  return planCompletion.draftWorkoutCreation(workout, plans);
}

/** Drafts the deletion of `workout` and its samples, and reopens the plan that it completed. */
export function draftWorkoutDeletion(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const { id, plannedId } = workout;
  const plan = plannedId === null ? null : readRow(database, 'plannedWorkout', plannedId);
  const samples = readRow(database, 'workoutSamples', id);
  const drafts = planCompletion.draftWorkoutDeletion(workout, plan);
  return samples ? [...drafts, draftDelete('workoutSamples', samples)] : drafts;
}
