import { draftSave } from '@workout-meal-log/domain/changes';
import { toLocalDateTime } from '@workout-meal-log/domain/dates';
import { applyPlayerAction, type PlayerState } from '@workout-meal-log/domain/player';
import {
  createWatchFinishedWorkout,
  mergeIntoLoggedWorkout,
  mergeWatchEvent,
  toPlayerState,
  type WatchEvent,
  type WatchReceipt,
} from '@workout-meal-log/domain/watch';

import { hasRowHistory } from '../../../database/changeLog';
import { commitChanges } from '../../../database/commitChanges';
import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import { saveActiveWorkout } from '../store/activeWorkoutQueries';
import { discardWorkout, draftPlanDiscard, logWorkout } from '../store/endWorkout';
import { getNowMs, getPlayerStore } from '../store/playerStore';
import { readReceipt, refreshReceipts, saveReceipt } from './receiptQueries';
import { getWatchActivityStore } from './watchActivityStore';

type WorkoutStatus = WatchReceipt['status'];

const STATUS_BY_EVENT_TYPE = {
  update: 'active',
  finish: 'finished',
  discard: 'discarded',
} as const;

function continueWorkout({ database, clock }: Log, mergedState: PlayerState): void {
  const state = applyPlayerAction(mergedState, { type: 'tick' }, getNowMs(clock));
  saveActiveWorkout(database, state, []);
  getPlayerStore(database).setState(state, true);
}

function createStateFromEvent({ database, clock }: Log, event: WatchEvent): PlayerState {
  const { plannedId, startedAtMs } = event.workout;
  const plan = plannedId === null ? null : readRow(database, 'plannedWorkout', plannedId);
  const { date } = toLocalDateTime(new Date(startedAtMs).toISOString(), clock.getTimeZone());
  return toPlayerState(event, plan, date);
}

function applyToWorkoutInProgress(log: Log, state: PlayerState, event: WatchEvent): void {
  const mergedState = mergeWatchEvent(state, event);
  if (event.type === 'update') {
    continueWorkout(log, mergedState);
    return;
  }

  const isFinished = event.type === 'finish';
  if (isFinished) logWorkout(log, createWatchFinishedWorkout(mergedState, event));
  else discardWorkout(log);
  const endedWorkout = { workoutId: state.workoutId, isFinished };
  getWatchActivityStore(log.database).setState({ endedWorkout });
}

function applyToUnknownWorkout(log: Log, event: WatchEvent): void {
  const { plannedId } = event.workout;
  if (event.type === 'update') {
    continueWorkout(log, createStateFromEvent(log, event));
  } else if (event.type === 'finish') {
    logWorkout(log, createWatchFinishedWorkout(createStateFromEvent(log, event), event));
  } else if (plannedId !== getPlayerStore(log.database).getState()?.plannedId) {
    commitChanges(log, draftPlanDiscard(log.database, plannedId));
  }
}

/** A workout that the user has deleted stays deleted. */
function applyToLoggedWorkout(log: Log, event: WatchEvent): void {
  const workout = readRow(log.database, 'workout', event.workout.id);
  if (!workout) return;
  commitChanges(log, [draftSave('workout', workout, mergeIntoLoggedWorkout(workout, event))]);
}

/** Returns the workout's new status, or `null` when the event must wait. */
function applyNewEvent(log: Log, event: WatchEvent, wasDiscarded: boolean): WorkoutStatus | null {
  const { database } = log;
  const state = getPlayerStore(database).getState();
  if (state?.workoutId === event.workout.id) {
    applyToWorkoutInProgress(log, state, event);
    return STATUS_BY_EVENT_TYPE[event.type];
  }
  if (hasRowHistory(database, { entity: 'workout', entityId: event.workout.id })) {
    applyToLoggedWorkout(log, event);
    return 'finished';
  }
  // Finish wins over a Discard that the watch had not received, because it loses nothing.
  if (wasDiscarded && event.type !== 'finish') return 'discarded';
  if (state && event.type === 'update') return null;
  applyToUnknownWorkout(log, event);
  return STATUS_BY_EVENT_TYPE[event.type];
}

/**
 * Applies `event` unless a later one of its workout was applied, and returns whether it is
 * acknowledged. An `update` is not while another workout is in progress, so the watch repeats it.
 *
 * The receipt is saved last. If the app is killed before that, applying the event again is harmless.
 */
export function applyWatchEvent(log: Log, event: WatchEvent): boolean {
  const { id: workoutId, sequence } = event.workout;
  refreshReceipts(log);
  const receipt = readReceipt(log.database, workoutId);
  if (receipt && sequence <= receipt.sequence) {
    saveReceipt(log, receipt);
    return true;
  }

  const status = applyNewEvent(log, event, receipt?.status === 'discarded');
  if (status === null) return false;
  const endedAtMs = status === 'active' ? null : (receipt?.endedAtMs ?? event.atMs);
  saveReceipt(log, { workoutId, sequence, status, endedAtMs });
  return true;
}
