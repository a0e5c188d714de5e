import { omit, pick } from 'es-toolkit';

import type { Step } from '../plans';
import { DURATION_RANGE_SEC, type SetLog, type SetValues, type Workout } from '../workouts';
import { getElapsedSec, isAwaitingStart, isEnduranceType, type PlayerState } from './playerState';
import { countSets, listSetEntries, type SetEntry } from './setOrder';
import { getTotalDistance } from './tracking';

export function pickSetValues(set: SetValues): SetValues {
  return pick(set, ['kind', 'reps', 'weightKg', 'durationSec', 'distanceM']);
}

/** Returns `null` for a rest. The notes of an exercise are logged with its first set. */
export function createSetLog({ step, set, setIndex }: SetEntry): SetLog | null {
  if (step.exerciseId === null) return null;
  return {
    ...pickSetValues(set),
    ...set.measured,
    exerciseId: step.exerciseId,
    rpe: set.rpe,
    notes: setIndex === 0 ? step.notes : '',
    done: set.status === 'done',
  };
}

/** A workout of sets needs one that is done. Any other can be logged for its time alone. */
export function hasAnythingToLog(state: PlayerState): boolean {
  if (countSets(state, 'done') > 0) return true;
  if (isEnduranceType(state.type)) return !isAwaitingStart(state);
  return state.steps.length === 0 && state.type !== 'strength';
}

/** Returns the workout that Finish logs at `nowMs`. */
export function createFinishedWorkout(state: PlayerState, nowMs: number): Workout {
  const distanceM = isEnduranceType(state.type) ? getTotalDistance(state) : 0;
  return {
    ...pick(state, ['plannedId', 'type', 'title', 'notes', 'date']),
    id: state.workoutId,
    startedAt: new Date(state.startedAtMs).toISOString(),
    durationSec: Math.min(Math.round(getElapsedSec(state, nowMs)), DURATION_RANGE_SEC.max),
    distanceM: distanceM > 0 ? distanceM : null,
    kcal: null,
    sets: listSetEntries(state.steps).flatMap((entry) => createSetLog(entry) ?? []),
    source: 'app',
  };
}

/** Returns the steps as the user has edited them, to replace the steps of a routine. */
export function createRoutineSteps(state: PlayerState): Step[] {
  return state.steps.map((step) => ({ ...omit(step, ['id']), sets: step.sets.map(pickSetValues) }));
}
