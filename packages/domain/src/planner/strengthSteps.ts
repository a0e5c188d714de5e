import type { Exercise } from '../exercises';
import { createDefaultStep, createSets, type Step } from '../plans';
import type { SetValues } from '../workouts';
import { estimateFirstLoadKg } from './firstLoad';
import { convertLoad, getStartingLoadKg, roundLoadDown } from './loads';
import { findLastTopSet, type TrainingHistory } from './trainingHistory';

const WARM_UP_LOAD_FACTOR = 0.5;
const WARM_UP_REPS = 8;

interface StepTargets {
  setCount: number;
  reps: number;
  restSec: number;
}

function computeSetValues(
  exercise: Exercise,
  reps: number,
  history: TrainingHistory,
): Partial<SetValues> {
  const lastSet = findLastTopSet(history, exercise.id);
  const weightKg = lastSet?.weightKg ?? null;
  if (exercise.measure !== 'reps') {
    const [defaultSet] = createDefaultStep(exercise).sets;
    const field = exercise.measure === 'time' ? 'durationSec' : 'distanceM';
    return { weightKg, [field]: lastSet?.[field] || defaultSet?.[field] };
  }
  if (exercise.loadType !== 'external') return { weightKg, reps: lastSet?.reps ?? reps };
  if (!weightKg) return { reps, weightKg: estimateFirstLoadKg(exercise, reps, history) };

  const lastLift = { weightKg, reps: lastSet?.reps ?? reps };
  return { reps, weightKg: convertLoad(lastLift, reps, exercise.equipment, history.units) };
}

/** The targets follow the user's last top set of `exercise`, and are cautious without one. */
export function createExerciseStep(
  exercise: Exercise,
  { setCount, reps, restSec }: StepTargets,
  history: TrainingHistory,
): Step {
  const sets = createSets(setCount, computeSetValues(exercise, reps, history));
  return { ...createDefaultStep(exercise), sets, restSec };
}

/** Prepends a set at half the load, unless that is lighter than the starting load. */
export function addWarmUpSet(step: Step, exercise: Exercise, { units }: TrainingHistory): Step {
  const halfLoadKg = (step.sets[0]?.weightKg ?? 0) * WARM_UP_LOAD_FACTOR;
  const isLight = halfLoadKg < getStartingLoadKg(exercise.equipment, units);
  if (exercise.loadType !== 'external' || isLight) return step;

  const weightKg = roundLoadDown(halfLoadKg, exercise.equipment, units);
  const warmUpSets = createSets(1, { kind: 'warmUp', reps: WARM_UP_REPS, weightKg });
  return { ...step, sets: [...warmUpSets, ...step.sets] };
}
