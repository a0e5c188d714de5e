import type { Step } from '@workout-meal-log/domain/plans';
import { createPlayerState, prefillStep, type StartRequest } from '@workout-meal-log/domain/player';
import type { SetLog } from '@workout-meal-log/domain/workouts';

import type { Log } from '../../../database/Log';
import { getLocalNow } from '../../../services/Clock';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { readPreviousSets } from '../../records';
import { saveActiveWorkout } from './activeWorkoutQueries';
import { getNowMs, getPlayerStore } from './playerStore';

export function readLastSets(database: SqliteDatabase, exerciseId: string): SetLog[] {
  return readPreviousSets(database, [exerciseId]).get(exerciseId) ?? [];
}

export function prefillFromHistory(database: SqliteDatabase, step: Step): Step {
  return step.exerciseId === null
    ? step
    : prefillStep(step, readLastSets(database, step.exerciseId));
}

/** Does nothing while a workout is in progress. */
export function startWorkout({ database, clock, createId }: Log, request: StartRequest): void {
  const store = getPlayerStore(database);
  if (store.getState()) return;

  const steps = request.steps.map((step) => prefillFromHistory(database, step));
  const state = createPlayerState(
    { ...request, steps },
    { workoutId: createId(), date: getLocalNow(clock).date, nowMs: getNowMs(clock) },
  );
  saveActiveWorkout(database, state, []);
  store.setState(state, true);
}
