import { type ChangeDraft, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import * as planCompletion from '@workout-meal-log/domain/planCompletion';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { eq } from 'drizzle-orm';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { readRow } from './rows';
import { plannedWorkouts } from './tables/plans';

function readCompletedPlan(
  database: SqliteDatabase,
  { plannedId }: Workout,
): PlannedWorkout | null {
  return plannedId === null ? null : readRow(database, 'plannedWorkout', plannedId);
}

function readPlansOfDate(database: SqliteDatabase, { date }: Workout): PlannedWorkout[] {
  return database.select().from(plannedWorkouts).where(eq(plannedWorkouts.date, date)).all();
}

/**
 * Drafts `workout`, and the completion of that day's planned workout of the same type. Drafts
 * nothing when `workout` is already stored, so a repeated save completes no second plan.
 */
export function draftNewWorkout(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const isStored = readRow(database, 'workout', workout.id) !== null;
  if (isStored) return [];
  return planCompletion.draftWorkoutCreation(workout, readPlansOfDate(database, workout));
}

/** Drafts an edit. A new date or type reopens the completed plan and completes the matching one. */
export function draftWorkoutUpdate(
  database: SqliteDatabase,
  before: Workout,
  after: Workout,
): ChangeDraft[] {
  // After a repeated save, the stored row already has the new date and type, and its plan.
  if (planCompletion.hasSameDateAndType(after, readRow(database, 'workout', after.id))) {
    return [draftSave('workout', before, after)];
  }
  const plan = readCompletedPlan(database, before);
  return planCompletion.draftWorkoutUpdate(before, after, plan, readPlansOfDate(database, after));
}

/** Drafts the deletion of `workout` and its samples, and reopens the plan that it completed. */
export function draftWorkoutDeletion(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const plan = readCompletedPlan(database, workout);
  const samples = readRow(database, 'workoutSamples', workout.id);
  const drafts = planCompletion.draftWorkoutDeletion(workout, plan);
  return samples ? [...drafts, draftDelete('workoutSamples', samples)] : drafts;
}
