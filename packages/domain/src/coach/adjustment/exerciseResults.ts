import { maxBy, meanBy, uniq } from 'es-toolkit';

import type { Exercise } from '../../exercises';
import {
  type ExerciseContext,
  getProgressionField,
  type ProgressionField,
  shiftTarget,
} from '../../planner';
import { isWorkStep, type PlannedWorkout } from '../../plans';
import type { UnitSystem } from '../../units';
import { isWorkingSet, type SetValues, type Workout } from '../../workouts';
import { classifyMiss, type Outcome } from './outcome';

// A weight that was typed in pounds is rounded, so it can be slightly below its target.
const MIN_MET_COMPLETION = 0.999;
const TARGET_FIELDS = ['reps', 'weightKg', 'durationSec', 'distanceM'] as const;

export interface ExerciseResult {
  exercise: Exercise;
  outcome: Outcome;
  field: ProgressionField;
  /** The value of `field` for the top set of the next session, at `reps` repetitions. */
  nextValue: number;
  reps: number | null;
}

/** Returns the achieved share of the target that `set` missed most, at most 1. */
function computeSetCompletion(
  target: SetValues,
  set: SetValues | undefined,
  exercise: Exercise,
): number {
  if (!set) return 0;
  const shares = TARGET_FIELDS.map((field) => {
    const targetValue = target[field];
    const value = set[field] ?? 0;
    if (!targetValue) return 1;
    const isAssistance = field === 'weightKg' && exercise.loadType === 'assisted';
    return isAssistance ? targetValue / value : value / targetValue;
  });
  return Math.min(1, ...shares);
}

function evaluateExercise(
  exercise: Exercise,
  targets: SetValues[],
  sets: SetValues[],
  units: UnitSystem,
): ExerciseResult | null {
  const field = getProgressionField(exercise, sets);
  const topSet = maxBy(sets.slice(0, targets.length), (set) => set[field] ?? 0);
  const topTarget = maxBy(targets, (target) => target[field] ?? 0);
  const achievedValue = topSet?.[field];
  // A skipped exercise says nothing about whether its target was right.
  if (!achievedValue || !topTarget) return null;

  const completion = meanBy([...targets.entries()], ([index, target]) =>
    computeSetCompletion(target, sets[index], exercise),
  );
  const outcome = completion >= MIN_MET_COMPLETION ? 'met' : classifyMiss(completion);
  const targetValue = topTarget[field] ?? achievedValue;
  const loading = { equipment: exercise.equipment, units };
  const nextValues: Record<Outcome, number> = {
    met: shiftTarget(achievedValue, field, 'harder', loading),
    nearMiss: targetValue,
    miss: Math.min(achievedValue, shiftTarget(targetValue, field, 'easier', loading)),
  };
  return { exercise, outcome, field, nextValue: nextValues[outcome], reps: topTarget.reps };
}

/** Compares each exercise of `plan` with its working sets in `workout`. */
export function evaluateExercises(
  workout: Workout,
  plan: PlannedWorkout,
  { units, getExercise }: ExerciseContext,
): ExerciseResult[] {
  const workSteps = plan.steps.filter(isWorkStep);
  return uniq(workSteps.map(({ exerciseId }) => exerciseId)).flatMap((exerciseId) => {
    const targets = workSteps
      .filter((step) => step.exerciseId === exerciseId)
      .flatMap(({ sets }) => sets.filter(({ kind }) => kind !== 'warmUp'));
    const sets = workout.sets.filter((set) => set.exerciseId === exerciseId && isWorkingSet(set));
    return evaluateExercise(getExercise(exerciseId), targets, sets, units) ?? [];
  });
}
