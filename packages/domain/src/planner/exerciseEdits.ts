import { partition } from 'es-toolkit';

import type { Exercise } from '../exercises';
import { DEFAULT_REST_SEC, isWorkStep, resizeSets, type Step } from '../plans';
import { createExerciseStep } from './strengthSteps';
import type { TrainingHistory } from './trainingHistory';

const ADDED_EXERCISE_TARGETS = { setCount: 3, reps: 10, restSec: DEFAULT_REST_SEC };

/** `null` keeps the present value. */
export interface TargetOverrides {
  setCount: number | null;
  reps: number | null;
  weightKg: number | null;
  durationSec?: number;
  distanceM?: number;
}

/** Changes the working sets of `step`. Warm-up sets stay as they are. */
export function overrideTargets(
  step: Step,
  { setCount, reps, weightKg, durationSec, distanceM }: TargetOverrides,
): Step {
  const [warmUpSets, workingSets] = partition(step.sets, ({ kind }) => kind === 'warmUp');
  const sets = resizeSets(workingSets, setCount ?? workingSets.length).map((set) => ({
    ...set,
    reps: step.kind === 'reps' ? (reps ?? set.reps) : set.reps,
    durationSec: step.kind === 'time' ? (durationSec ?? set.durationSec) : set.durationSec,
    distanceM: step.kind === 'distance' ? (distanceM ?? set.distanceM) : set.distanceM,
    weightKg: weightKg ?? set.weightKg,
  }));
  return { ...step, sets: [...warmUpSets, ...sets] };
}

/** Inserts `exercise` after the last exercise, before any cool-down. */
export function insertExercise(
  steps: Step[],
  exercise: Exercise,
  overrides: TargetOverrides,
  history: TrainingHistory,
): Step[] {
  const reps = overrides.reps ?? ADDED_EXERCISE_TARGETS.reps;
  const step = createExerciseStep(exercise, { ...ADDED_EXERCISE_TARGETS, reps }, history);
  const index = steps.findLastIndex(isWorkStep) + 1;
  return [...steps.slice(0, index), overrideTargets(step, overrides), ...steps.slice(index)];
}

/** Keeps the sets, reps, rest and superset of `step`, with a load from the history of `exercise`. */
export function substituteExercise(step: Step, exercise: Exercise, history: TrainingHistory): Step {
  const workingSets = step.sets.filter(({ kind }) => kind !== 'warmUp');
  const targets = {
    setCount: Math.max(1, workingSets.length),
    reps: workingSets[0]?.reps ?? ADDED_EXERCISE_TARGETS.reps,
    restSec: step.restSec,
  };
  return { ...createExerciseStep(exercise, targets, history), isLinkedToNext: step.isLinkedToNext };
}
