import { type ChangeDraft, draftSave } from '@workout-meal-log/domain/changes';
import {
  completeEditedSets,
  createFinishedWorkout,
  createRoutineSteps,
  type PlayerState,
  stopWorkout,
} from '@workout-meal-log/domain/player';
import { downsampleSeries } from '@workout-meal-log/domain/routes';
import type { Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';

import { commitChanges } from '../../../database/commitChanges';
import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import { draftNewWorkout } from '../../../database/workoutDrafts';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { deleteActiveWorkout, readActiveRoute } from './activeWorkoutQueries';
import { getNowMs, getPlayerStore } from './playerStore';

const MIN_ROUTE_POINT_COUNT = 2;

export interface FinishOptions {
  /** Replaces the steps of the routine that the workout started from. */
  updatesRoutine?: boolean;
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

function draftRoutineUpdate(database: SqliteDatabase, state: PlayerState): ChangeDraft[] {
  const routine = state.routineId && readRow(database, 'routine', state.routineId);
  if (!routine) return [];
  return [
    draftSave('routine', routine, { ...routine, steps: createRoutineSteps(state, routine.steps) }),
  ];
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
  const routineDrafts = options.updatesRoutine ? draftRoutineUpdate(database, state) : [];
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
