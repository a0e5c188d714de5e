import { type ChangeDraft, draftSave } from '@workout-meal-log/domain/changes';
import { findStarterRoutine } from '@workout-meal-log/domain/plans';
import {
  completeEditedSets,
  createFinishedWorkout,
  type PlayerState,
  type RoutineUpdate,
  stopWorkout,
  updateRoutineSteps,
} from '@workout-meal-log/domain/player';
import { downsampleSeries } from '@workout-meal-log/domain/routes';
import type { Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { isEqual } from 'es-toolkit';

import { commitChanges } from '../../../database/commitChanges';
import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import { draftNewWorkout } from '../../../database/workoutDrafts';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { deleteActiveWorkout, readActiveRoute } from './activeWorkoutQueries';
import { getNowMs, getPlayerStore } from './playerStore';

const MIN_ROUTE_POINT_COUNT = 2;

export interface FinishOptions {
  routineUpdate?: RoutineUpdate;
  /** Logs the sets that were typed in but not completed as done. */
  completesEditedSets?: boolean;
  /** Replaces the recorded distance. */
  manualDistanceM?: number | null;
}

/** One transaction commits `drafts` and deletes the workout in progress. */
function endWorkout(log: Log, drafts: ChangeDraft[]): void {
  commitChanges({ ...log, commitHandlers: [...log.commitHandlers, deleteActiveWorkout] }, drafts);
  getPlayerStore(log.database).setState(null, true);
}

function readRecordedSamples(database: SqliteDatabase, workoutId: string): WorkoutSamples | null {
  const route = downsampleSeries(readActiveRoute(database));
  if (route.length < MIN_ROUTE_POINT_COUNT) return null;
  return { id: workoutId, route, heartRates: [], source: 'app', sourceName: null };
}

/** The first update of a starter routine saves it as one of the user's routines. */
function draftRoutineUpdate(
  database: SqliteDatabase,
  state: PlayerState,
  update: RoutineUpdate = 'none',
): ChangeDraft[] {
  if (state.routineId === null) return [];
  const savedRoutine = readRow(database, 'routine', state.routineId);
  const routine = savedRoutine ?? findStarterRoutine(state.routineId);
  if (!routine) return [];
  const steps = updateRoutineSteps(state, routine.steps, update);
  if (isEqual(steps, routine.steps)) return [];
  return [draftSave('routine', savedRoutine, { ...routine, steps })];
}

/** Commits `workout` and `otherDrafts`, and ends the workout in progress if it has the same id. */
export function logWorkout(log: Log, workout: Workout, otherDrafts: ChangeDraft[] = []): void {
  const { database } = log;
  if (getPlayerStore(database).getState()?.workoutId === workout.id) {
    const samples = readRecordedSamples(database, workout.id);
    endWorkout(log, [...draftNewWorkout(database, workout, samples), ...otherDrafts]);
  } else {
    commitChanges(log, [...draftNewWorkout(database, workout), ...otherDrafts]);
  }
}

/** Logs the workout in progress. Does nothing when there is none, as after a second tap. */
export function finishWorkout(log: Log, options: FinishOptions = {}): void {
  const { database, clock } = log;
  const state = getPlayerStore(database).getState();
  if (!state) return;

  const nowMs = getNowMs(clock);
  const stoppedState = stopWorkout(
    options.completesEditedSets ? completeEditedSets(state) : state,
    nowMs,
  );
  const workout = createFinishedWorkout(stoppedState, nowMs);
  const distanceM = options.manualDistanceM ?? workout.distanceM;
  const routineDrafts = draftRoutineUpdate(database, state, options.routineUpdate);
  logWorkout(log, { ...workout, distanceM }, routineDrafts);
}

export function draftPlanDiscard(
  database: SqliteDatabase,
  plannedId: string | null,
): ChangeDraft[] {
  const plan = plannedId && readRow(database, 'plannedWorkout', plannedId);
  // Another workout may have completed the plan in the meantime.
  if (!plan || plan.status === 'done') return [];
  return [draftSave('plannedWorkout', plan, { ...plan, status: 'discarded' })];
}

/** Ends the workout in progress without logging it, and marks its planned workout as discarded. */
export function discardWorkout(log: Log): void {
  const plannedId = getPlayerStore(log.database).getState()?.plannedId ?? null;
  endWorkout(log, draftPlanDiscard(log.database, plannedId));
}
