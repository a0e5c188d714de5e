import { omit, pick, pickBy } from 'es-toolkit';

import type { Step } from '../plans';
import { DURATION_RANGE_SEC, type SetLog, type SetValues, type Workout } from '../workouts';
import { getElapsedSec, isEnduranceType, type PlayerState, type PlayerStep } from './playerState';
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

/** Returns, as `null`, the values that `routineSteps` leave open in every set of an exercise. */
function getOpenValues(routineSteps: Step[], { exerciseId, kind }: PlayerStep): Partial<SetValues> {
  const sets = routineSteps
    .filter((step) => step.exerciseId === exerciseId && step.kind === kind)
    .flatMap((step) => step.sets);
  if (sets.length === 0) return {};
  return pickBy({ weightKg: null, reps: null }, (_, field) =>
    sets.every((set) => set[field] === null),
  );
}

/**
 * Returns the steps as the user has edited them, to replace `routineSteps`. Open weights and reps
 * stay open, so that they are still prefilled from the latest workout.
 */
export function createRoutineSteps(state: PlayerState, routineSteps: Step[] = []): Step[] {
  return state.steps.map((step) => {
    const openValues = getOpenValues(routineSteps, step);
    const sets = step.sets.map((set) => ({ ...pickSetValues(set), ...openValues }));
    return { ...omit(step, ['id', 'firstRoundIndex']), sets };
  });
}
