import { clamp } from 'es-toolkit';

import {
  createFinishedWorkout,
  isEnduranceType,
  pickSetValues,
  type PlayerState,
  stopWorkout,
} from '../player';
import { updateSets } from '../player/updateSteps';
import { DURATION_RANGE_SEC, type SetLog, type Workout } from '../workouts';
import { listChangedSets } from './mergeWatchEvent';
import type { WatchEvent } from './messages';
import { getWatchElapsedSec } from './workoutActions';

/** Reopens the timed sets that the phone's timers went on to complete after the watch had finished. */
function reopenUnperformedSets(state: PlayerState, { workout, atMs }: WatchEvent): PlayerState {
  const hasLaterSets = state.lastSetElapsedSec > getWatchElapsedSec(workout, atMs);
  if (!hasLaterSets || !workout.progress.isAutoAdvancing) return state;
  const unperformedSets = workout.sets.filter(
    ({ isTimed, status }) => isTimed && status !== 'done',
  );
  const setIds = unperformedSets.map(({ id }) => id);
  return updateSets(state, setIds, { status: 'pending', measured: null });
}

/** Returns the workout that a `finish` event logs. `state` already includes the event's sets. */
export function createWatchFinishedWorkout(state: PlayerState, event: WatchEvent): Workout {
  // The watch has already completed the set that was under way.
  const stoppedState = stopWorkout(
    { ...reopenUnperformedSets(state, event), timer: null },
    event.atMs,
  );
  const workout = createFinishedWorkout(stoppedState, event.atMs);
  const hasLongerDistance =
    isEnduranceType(state.type) && event.distanceM > (workout.distanceM ?? 0);
  return {
    ...workout,
    distanceM: hasLongerDistance ? event.distanceM : workout.distanceM,
    kcal: event.kcal > 0 ? event.kcal : null,
  };
}

/** A logged set has no id, so the nth set of an exercise is paired with the nth logged one. */
function mergeLoggedSets(loggedSets: SetLog[], event: WatchEvent): SetLog[] {
  const completedSets = listChangedSets(event).filter(({ status }) => status === 'done');
  return completedSets.reduce((sets, watchSet) => {
    const { exerciseId } = watchSet;
    const hasExercise = (set: { exerciseId: string }): boolean => set.exerciseId === exerciseId;
    const setIndex = event.workout.sets.filter(hasExercise).indexOf(watchSet);
    const loggedSet = sets.filter(hasExercise)[setIndex];
    if (loggedSet?.done) return sets;

    const result = { ...pickSetValues(watchSet), done: true };
    if (!loggedSet) return [...sets, { ...result, exerciseId, rpe: null, notes: '' }];
    return sets.map((set) => (set === loggedSet ? { ...set, ...result } : set));
  }, loggedSets);
}

/**
 * Applies an event that arrives after the phone has logged its workout: adds the sets that the
 * watch completed, and corrects `source`, which decides who writes to the health store.
 */
export function mergeIntoLoggedWorkout(workout: Workout, event: WatchEvent): Workout {
  const isSavedByWatch = event.isRecording && event.type !== 'discard';
  const source = isSavedByWatch ? 'watch' : 'app';
  const sets = event.type === 'discard' ? workout.sets : mergeLoggedSets(workout.sets, event);
  if (sets === workout.sets) return { ...workout, source };

  const lastSetElapsedSec = Math.round(event.workout.progress.lastSetElapsedSec);
  const durationSec = clamp(lastSetElapsedSec, workout.durationSec, DURATION_RANGE_SEC.max);
  return { ...workout, source, sets, durationSec };
}
