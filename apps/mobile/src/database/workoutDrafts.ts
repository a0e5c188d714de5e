import { type ChangeDraft, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import * as planCompletion from '@workout-meal-log/domain/planCompletion';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { readRow } from './rows';
import { plannedWorkouts } from './tables/plans';
import type { SqliteDatabase } from '../services/SqliteDatabase';

function readCompletedPlan(
  database: SqliteDatabase,
  { plannedId }: Workout,
): PlannedWorkout | null {
  return plannedId === null ? null : readRow(database, 'plannedWorkout', plannedId);
}

function hasSameDateAndType(workout: Workout, other: Workout | PlannedWorkout | null): boolean {
  return workout.date === other?.date && workout.type === other.type;
}

function draftCreation(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const plans = database
    .select()
    .from(plannedWorkouts)
    .where(eq(plannedWorkouts.date, workout.date))
    .all();
  return planCompletion.draftWorkoutCreation(workout, plans);
}

/**
 * Drafts `workout`, and the completion of that day's planned workout of the same type. Drafts
 * nothing when `workout` is already stored, so a repeated save completes no second plan.
 */
export function draftNewWorkout(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const isStored = readRow(database, 'workout', workout.id) !== null;
  return isStored ? [] : draftCreation(database, workout);
}

/** Drafts an edit. A new date or type reopens the completed plan and completes the matching one. */
export function draftWorkoutUpdate(
  database: SqliteDatabase,
  before: Workout,
  after: Workout,
): ChangeDraft[] {
  const plan = readCompletedPlan(database, before);
  // After a repeated save, the stored row already has the new date and type, and its plan.
  const storedWorkout = readRow(database, 'workout', after.id);
  if ([before, storedWorkout, plan].some((other) => hasSameDateAndType(after, other))) {
    return [draftSave('workout', before, after)];
  }

  // For the plans, the edit is the deletion of `before` and the creation of `after`.
  const isPlanDraft = ({ entity }: ChangeDraft): boolean => entity === 'plannedWorkout';
  const reopening = planCompletion.draftWorkoutDeletion(before, plan).find(isPlanDraft);
  const completion = draftCreation(database, { ...after, plannedId: null }).find(isPlanDraft);
  const plannedId = completion?.entityId ?? null;
  return compact([draftSave('workout', before, { ...after, plannedId }), completion, reopening]);
}

/** Drafts the deletion of `workout` and its samples, and reopens the plan that it completed. */
export function draftWorkoutDeletion(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const plan = readCompletedPlan(database, workout);
  const samples = readRow(database, 'workoutSamples', workout.id);
  const drafts = planCompletion.draftWorkoutDeletion(workout, plan);
  return samples ? [...drafts, draftDelete('workoutSamples', samples)] : drafts;
}
