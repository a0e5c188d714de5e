import {
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
} from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import {
  draftWorkoutMerge,
  findDuplicateWorkouts,
  listNearbyDates,
} from '@workout-meal-log/domain/externalWorkouts';
import * as planCompletion from '@workout-meal-log/domain/planCompletion';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { eq, inArray } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { readRow } from './rows';
import { plannedWorkouts } from './tables/plans';
import { workouts } from './tables/workouts';

function readCompletedPlan(
  database: SqliteDatabase,
  { plannedId }: Workout,
): PlannedWorkout | null {
  return plannedId === null ? null : readRow(database, 'plannedWorkout', plannedId);
}

export function readPlansOfDate(database: SqliteDatabase, date: LocalDate): PlannedWorkout[] {
  return database.select().from(plannedWorkouts).where(eq(plannedWorkouts.date, date)).all();
}

export function readNearbyWorkouts(database: SqliteDatabase, date: LocalDate): Workout[] {
  const isNearby = inArray(workouts.date, listNearbyDates(date));
  return database.select().from(workouts).where(isNearby).all();
}

/** Returns the copy of `workout` that has already arrived from the health store or Garmin. */
function readRecording(database: SqliteDatabase, workout: Workout): Workout | null {
  const duplicates = findDuplicateWorkouts(workout, readNearbyWorkouts(database, workout.date));
  if (duplicates?.workout !== workout) return null;

  // The server may have Garmin samples that are not pulled yet, so it merges such a recording.
  const { recording } = duplicates;
  const awaitsSamples =
    recording.source === 'garmin' && readRow(database, 'workoutSamples', recording.id) === null;
  return awaitsSamples ? null : recording;
}

/**
 * Drafts `newWorkout` with its samples, the completion of its plan and the merge of its recording.
 * Drafts nothing when it is already stored, so a repeated save completes no second plan.
 */
export function draftNewWorkout(
  database: SqliteDatabase,
  newWorkout: Workout,
  workoutSamples: WorkoutSamples | null = null,
): ChangeDraft[] {
  const isStored = readRow(database, 'workout', newWorkout.id) !== null;
  if (isStored) return [];

  const recording = readRecording(database, newWorkout);
  const workout = {
    ...newWorkout,
    plannedId: newWorkout.plannedId ?? recording?.plannedId ?? null,
  };
  const plans = [readCompletedPlan(database, workout), ...readPlansOfDate(database, workout.date)];
  const drafts = planCompletion.draftWorkoutCreation(workout, compact(plans));
  if (workoutSamples) drafts.push(draftCreate('workoutSamples', workoutSamples));
  if (!recording) return drafts;

  const mergeDrafts = draftWorkoutMerge({
    workout,
    workoutSamples,
    recording,
    recordingSamples: readRow(database, 'workoutSamples', recording.id),
    recordingPlan: readCompletedPlan(database, recording),
  });
  return [...drafts, ...mergeDrafts];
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
  return planCompletion.draftWorkoutUpdate(
    before,
    after,
    plan,
    readPlansOfDate(database, after.date),
  );
}

/** Drafts the deletion of `workout` and its samples, and reopens the plan that it completed. */
export function draftWorkoutDeletion(database: SqliteDatabase, workout: Workout): ChangeDraft[] {
  const plan = readCompletedPlan(database, workout);
  const samples = readRow(database, 'workoutSamples', workout.id);
  const drafts = planCompletion.draftWorkoutDeletion(workout, plan);
  return samples ? [...drafts, draftDelete('workoutSamples', samples)] : drafts;
}
