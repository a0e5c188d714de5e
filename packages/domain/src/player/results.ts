import { pick } from 'es-toolkit';

import { DURATION_RANGE_SEC, type SetLog, type SetValues, type Workout } from '../workouts';
import { getElapsedSec, isEnduranceType, type PlayerState } from './playerState';
import { listSetEntries, type SetEntry } from './setOrder';
import { getTotalDistance } from './tracking';

export function pickSetValues(set: SetValues): SetValues {
  return pick(set, ['kind', 'reps', 'weightKg', 'durationSec', 'distanceM']);
}

/** Returns `null` for a rest. The notes of an exercise are logged with its first completed set. */
export function createSetLog({ step, set, setIndex }: SetEntry): SetLog | null {
  if (step.exerciseId === null) return null;
  const firstDoneIndex = step.sets.findIndex(({ status }) => status === 'done');
  return {
    ...pickSetValues(set),
    ...set.measured,
    exerciseId: step.exerciseId,
    rpe: set.rpe,
    notes: setIndex === Math.max(firstDoneIndex, 0) ? step.notes : '',
    done: set.status === 'done',
  };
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
    source: state.isRecordedByWatch ? 'watch' : 'app',
    sourceName: null,
  };
}
