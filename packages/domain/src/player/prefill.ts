import { createDefaultStep, MAX_SET_COUNT, type Step, type StepExercise } from '../plans';
import { isWarmUp, type SetValues } from '../workouts';
import { isEnduranceType, type PlayerStep } from './playerState';
import { pickSetValues } from './results';

/** A failed attempt (0 reps) is no target for the next workout. */
function omitFailedAttempts(sets: SetValues[]): SetValues[] {
  return sets.filter(({ reps }) => reps !== 0);
}

/** Pairs the nth warm-up of `sets` with the nth of `otherSets`, and working sets in the same way. */
export function findMatchingSet(
  sets: SetValues[],
  setIndex: number,
  otherSets: SetValues[],
): SetValues | null {
  const set = sets[setIndex];
  if (!set) return null;
  const isComparable = (otherSet: SetValues): boolean => isWarmUp(otherSet) === isWarmUp(set);
  const comparableIndex = sets.slice(0, setIndex).filter(isComparable).length;
  return otherSets.filter(isComparable)[comparableIndex] ?? null;
}

/** Fills the weights and reps that `step` leaves open from the exercise's previous sets. */
export function prefillStep(step: Step, previousSets: SetValues[]): Step {
  if (step.kind !== 'reps') return step;
  const performedSets = omitFailedAttempts(previousSets);
  const sets = step.sets.map((set, setIndex) => {
    const fallbackSet = performedSets.findLast((other) => isWarmUp(other) === isWarmUp(set));
    const previousSet = findMatchingSet(step.sets, setIndex, performedSets) ?? fallbackSet;
    return {
      ...set,
      reps: set.reps ?? previousSet?.reps ?? null,
      weightKg: set.weightKg ?? previousSet?.weightKg ?? null,
    };
  });
  return { ...step, sets };
}

/** The step for an exercise that is added during a workout. It repeats the previous sets. */
export function createAddedStep(exercise: StepExercise, previousSets: SetValues[]): Step {
  const step = createDefaultStep(exercise);
  const sets = omitFailedAttempts(previousSets).slice(0, MAX_SET_COUNT).map(pickSetValues);
  return sets.length === 0 || isEnduranceType(exercise.category) ? step : { ...step, sets };
}

/** The step that takes over the remaining sets of `step`, with the weights of its own history. */
export function createReplacementStep(
  step: PlayerStep,
  exercise: StepExercise,
  previousSets: SetValues[],
): Step {
  const sets = step.sets
    .filter(({ status }) => status !== 'done')
    .map((set) => ({ ...pickSetValues(set), weightKg: null }));
  if (sets.length === 0 || exercise.measure !== step.kind) {
    return createAddedStep(exercise, previousSets);
  }
  return prefillStep({ ...createDefaultStep(exercise), sets, restSec: step.restSec }, previousSets);
}
