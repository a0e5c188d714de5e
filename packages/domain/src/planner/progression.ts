import { clamp } from 'es-toolkit';

import type { Exercise } from '../exercises';
import { isWorkStep, type Step, type WorkoutTemplate } from '../plans';
import { isEnduranceType } from '../player';
import type { UnitSystem } from '../units';
import { DURATION_RANGE_SEC, REPS_RANGE, type SetValues } from '../workouts';
import { increaseLoad, reduceLoad, REDUCTION_FACTOR } from './loads';
import { HOLD_INCREMENT_SEC, scaleHolds, scaleMainGroup } from './resizeWorkout';

const VOLUME_FACTORS = { harder: 1.05, easier: REDUCTION_FACTOR };
const COUNT_RULES = {
  reps: { increment: 1, max: REPS_RANGE.max },
  durationSec: { increment: HOLD_INCREMENT_SEC, max: DURATION_RANGE_SEC.max },
};

type Direction = keyof typeof VOLUME_FACTORS;
export type ProgressionField = 'weightKg' | 'reps' | 'durationSec';

export interface ExerciseContext {
  units: UnitSystem;
  getExercise: (exerciseId: string) => Exercise;
}

/** The value of a set that changes when an exercise becomes harder. */
export function getProgressionField(exercise: Exercise, sets: SetValues[]): ProgressionField {
  if (exercise.measure === 'time') return 'durationSec';
  const isLoaded = exercise.loadType !== 'assisted' && sets.some(({ weightKg }) => weightKg);
  return isLoaded ? 'weightKg' : 'reps';
}

export function shiftTarget(
  value: number,
  field: ProgressionField,
  direction: Direction,
  { equipment, units }: { equipment: Exercise['equipment']; units: UnitSystem },
): number {
  if (field === 'weightKg') {
    const shiftLoad = direction === 'harder' ? increaseLoad : reduceLoad;
    return shiftLoad(value, equipment, units);
  }
  const { increment, max } = COUNT_RULES[field];
  const shiftedValue =
    direction === 'harder'
      ? value + increment
      : Math.floor((value * REDUCTION_FACTOR) / increment) * increment;
  return clamp(shiftedValue, Math.min(value, increment), max);
}

function shiftStep(
  step: Step,
  direction: Direction,
  { units, getExercise }: ExerciseContext,
): Step {
  if (!isWorkStep(step)) return step;
  const exercise = getExercise(step.exerciseId);
  const field = getProgressionField(exercise, step.sets);
  const sets = step.sets.map((set) => {
    const value = set[field];
    if (set.kind === 'warmUp' || value === null) return set;
    return { ...set, [field]: shiftTarget(value, field, direction, { ...exercise, units }) };
  });
  return { ...step, sets };
}

/** Returns the steps of `workout`, one increment harder or about a tenth easier. */
export function changeDifficulty(
  workout: WorkoutTemplate,
  direction: Direction,
  context: ExerciseContext,
): Step[] {
  const factor = VOLUME_FACTORS[direction];
  if (isEnduranceType(workout.type)) return scaleMainGroup(workout, factor, context.units);
  if (workout.type === 'yoga') return scaleHolds(workout.steps, factor, context.units);
  return workout.steps.map((step) => shiftStep(step, direction, context));
}
