import { pick } from 'es-toolkit';

import {
  applyPlayerAction,
  getCurrentEntry,
  listSetEntries,
  type PlayerSet,
  type PlayerState,
} from '../player';
import { selectPendingSet } from '../player/stepEditing';
import { updateSets } from '../player/updateSteps';
import type { WatchEvent, WatchProgress, WatchSet } from './messages';
import { listFollowingRests } from './toWatchWorkout';

function getSetChanges(watchSet: WatchSet): Partial<PlayerSet> {
  const isMeasured = watchSet.isTimed && watchSet.status === 'done';
  return {
    ...pick(watchSet, ['status', 'reps', 'weightKg']),
    // The watch has already passed the weight on to the later sets.
    prefilledWeightKg: watchSet.weightKg,
    measured: isMeasured ? pick(watchSet, ['durationSec', 'distanceM']) : null,
  };
}

/** A set that the phone has removed stays removed, and one that it has completed stays completed. */
export function mergeWatchSet(state: PlayerState, watchSet: WatchSet): PlayerState {
  const entries = listSetEntries(state.steps);
  // The phone reuses the id of a removed set, so the exercise must match too.
  const index = entries.findIndex(
    ({ step, set }) => set.id === watchSet.id && step.exerciseId === watchSet.exerciseId,
  );
  const phoneSet = entries[index]?.set;
  if (!phoneSet || (phoneSet.status === 'done' && watchSet.status !== 'done')) return state;

  const mergedState = updateSets(state, [phoneSet.id], getSetChanges(watchSet));
  if (watchSet.status === 'pending') return mergedState;
  const restSetIds = listFollowingRests(entries, index).map(({ set }) => set.id);
  const lastSetId = watchSet.status === 'done' ? phoneSet.id : state.lastSetId;
  return { ...updateSets(mergedState, restSetIds, { status: 'done' }), lastSetId };
}

function isCurrentSetPending(state: PlayerState): boolean {
  return getCurrentEntry(state)?.set.status === 'pending';
}

/** Takes the watch's pause, and its current set and timer unless the phone is past that set. */
function mergeProgress(state: PlayerState, progress: WatchProgress): PlayerState {
  const pausedState = {
    ...state,
    ...pick(progress, ['pausedAtMs', 'pausedDurationMs']),
    isRouteInterrupted: state.isRouteInterrupted || progress.pausedAtMs !== null,
  };
  const movedState = {
    ...pausedState,
    ...pick(progress, ['currentSetId', 'timer', 'isAutoAdvancing']),
  };
  return isCurrentSetPending(movedState) ? movedState : pausedState;
}

export function listChangedSets({ workout, changedSetIds }: WatchEvent): WatchSet[] {
  return workout.sets.filter(({ id }) => changedSetIds.includes(id));
}

/** Applies what the watch has changed to the phone's copy of the same workout. */
export function mergeWatchEvent(state: PlayerState, event: WatchEvent): PlayerState {
  const { progress } = event.workout;
  // The phone's timers are obsolete when the user has paused or moved on at the watch.
  const timedState = event.isProgressChanged
    ? state
    : applyPlayerAction(state, { type: 'tick' }, event.atMs);
  const mergedState = {
    ...listChangedSets(event).reduce(mergeWatchSet, timedState),
    isRecordedByWatch: event.isRecording,
    lastSetElapsedSec: Math.max(timedState.lastSetElapsedSec, progress.lastSetElapsedSec),
  };
  const nextState = event.isProgressChanged ? mergeProgress(mergedState, progress) : mergedState;
  const hasEndedCurrentSet = isCurrentSetPending(timedState) && !isCurrentSetPending(nextState);
  return hasEndedCurrentSet ? selectPendingSet(nextState) : nextState;
}
