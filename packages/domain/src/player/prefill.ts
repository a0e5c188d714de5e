import type { Step } from '../plans';
import type { SetValues } from '../workouts';

function isWarmUp(set: SetValues): boolean {
  return set.kind === 'warmUp';
}

/** Pairs the nth warm-up with the nth previous warm-up, and working sets in the same way. */
export function findPreviousSet(
  sets: SetValues[],
  setIndex: number,
  previousSets: SetValues[],
): SetValues | null {
  const set = sets[setIndex];
  if (!set) return null;
  const isComparable = (otherSet: SetValues): boolean => isWarmUp(otherSet) === isWarmUp(set);
  const comparableIndex = sets.slice(0, setIndex).filter(isComparable).length;
  return previousSets.filter(isComparable)[comparableIndex] ?? null;
}

/** Fills the weights and reps that `step` leaves open from the exercise's previous sets. */
export function prefillStep(step: Step, previousSets: SetValues[]): Step {
  if (step.kind !== 'reps') return step;
  const sets = step.sets.map((set, setIndex) => {
    const fallbackSet = previousSets.findLast((other) => isWarmUp(other) === isWarmUp(set));
    const previousSet = findPreviousSet(step.sets, setIndex, previousSets) ?? fallbackSet;
    return {
      ...set,
      reps: set.reps ?? previousSet?.reps ?? null,
      weightKg: set.weightKg ?? previousSet?.weightKg ?? null,
    };
  });
  return { ...step, sets };
}
