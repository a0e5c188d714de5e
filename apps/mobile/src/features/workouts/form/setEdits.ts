// The form edits the workout's flat list of sets, so that the order of a superset is kept.
import type { SetLog } from '@workout-meal-log/domain/workouts';

function createEmptySet(exerciseId: string): SetLog {
  return {
    exerciseId,
    kind: 'normal',
    reps: null,
    weightKg: null,
    durationSec: null,
    distanceM: null,
    rpe: null,
    notes: '',
    done: true,
  };
}

/** Inserts a working set after the last set of `exerciseId`, with the values of that set. */
export function addSet(sets: readonly SetLog[], exerciseId: string): SetLog[] {
  const lastSet = sets.findLast((set) => set.exerciseId === exerciseId);
  if (!lastSet) return [...sets, createEmptySet(exerciseId)];

  const { reps, weightKg, durationSec, distanceM } = lastSet;
  const newSet = { ...createEmptySet(exerciseId), reps, weightKg, durationSec, distanceM };
  return sets.flatMap((set) => (set === lastSet ? [set, newSet] : [set]));
}

/** `oldSet` is matched by identity, because two sets often have equal values. */
export function replaceSet(sets: readonly SetLog[], oldSet: SetLog, newSet: SetLog): SetLog[] {
  return sets.map((set) => (set === oldSet ? newSet : set));
}

export function replaceExercise(
  sets: readonly SetLog[],
  oldExerciseId: string,
  newExerciseId: string,
): SetLog[] {
  return sets.map((set) =>
    set.exerciseId === oldExerciseId ? { ...set, exerciseId: newExerciseId } : set,
  );
}
