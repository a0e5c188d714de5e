import { isWorkingSet, type SetLog } from '../workouts';
import { type ExerciseTraits, getSetValue } from './exerciseRecords';
import { estimateOneRepMax } from './oneRepMax';

/** The highest values among one workout's working sets of an exercise; `null` where none has one. */
export interface ExerciseResult {
  weightKg: number | null;
  oneRepMaxKg: number | null;
  reps: number | null;
  durationSec: number | null;
  distanceM: number | null;
}

function findMaximum(sets: SetLog[], getValue: (set: SetLog) => number | null): number | null {
  const maximum = sets.reduce((max, set) => Math.max(max, getValue(set) ?? 0), 0);
  return maximum > 0 ? maximum : null;
}

export function computeExerciseResult(sets: SetLog[], exercise: ExerciseTraits): ExerciseResult {
  const workingSets = sets.filter(isWorkingSet);
  // The formula needs the whole load, which a set states only for an external load.
  const hasOneRepMax = exercise.loadType === 'external';
  return {
    weightKg: findMaximum(workingSets, (set) => getSetValue(set, exercise, 'heaviest')),
    oneRepMaxKg: hasOneRepMax
      ? findMaximum(workingSets, (set) => estimateOneRepMax(set.weightKg ?? 0, set.reps ?? 0))
      : null,
    reps: findMaximum(workingSets, (set) => set.reps),
    durationSec: findMaximum(workingSets, (set) => set.durationSec),
    distanceM: findMaximum(workingSets, (set) => set.distanceM),
  };
}
