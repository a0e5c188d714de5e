import { range } from 'es-toolkit';

import type { CustomExercise } from '../exercises';
import type { SetValues } from '../workouts';
import type { Step } from './step';

export type StepExercise = Pick<CustomExercise, 'id' | 'category' | 'measure'>;

export const DEFAULT_REST_SEC = 90;
const DEFAULT_SET_COUNT = 3;
const DEFAULT_REPS = 10;
const DEFAULT_HOLD_SEC = 30;
const DEFAULT_HOLD_REST_SEC = 45;
const DEFAULT_ENDURANCE_SEC = 600;
const DEFAULT_RUN_M = 5000;
const DEFAULT_RIDE_M = 20_000;
const DEFAULT_CARRY_M = 40;
const DEFAULT_DISTANCE_M = 1000;

const BASE_STEP = {
  restSec: 0,
  countIn: false,
  isLinkedToNext: false,
  paceSecPerKm: null,
  effort: null,
  notes: '',
} satisfies Partial<Step>;

/** Returns `setCount` equal normal sets. */
export function createSets(setCount: number, values: Partial<SetValues>): SetValues[] {
  return range(setCount).map(() => ({
    kind: 'normal',
    reps: null,
    weightKg: null,
    durationSec: null,
    distanceM: null,
    ...values,
  }));
}

/** Returns a step without rest, count-in, link, intensity or notes, unless `values` sets them. */
export function createStep(
  values: Pick<Step, 'kind' | 'exerciseId' | 'sets'> & Partial<Step>,
): Step {
  return { ...BASE_STEP, ...values };
}

export function createRestStep(durationSec: number): Step {
  return createStep({ kind: 'rest', exerciseId: null, sets: createSets(1, { durationSec }) });
}

type StepTargets = Pick<Step, 'sets'> & Partial<Step>;

function getTimeTargets({ category }: StepExercise): StepTargets {
  const hold = { durationSec: DEFAULT_HOLD_SEC };
  switch (category) {
    case 'yoga':
      return { sets: createSets(1, hold), countIn: true };
    case 'strength':
    case 'hold':
      return {
        sets: createSets(DEFAULT_SET_COUNT, hold),
        restSec: DEFAULT_HOLD_REST_SEC,
        countIn: true,
      };
    case 'run':
    case 'ride':
    case 'other':
      return { sets: createSets(1, { durationSec: DEFAULT_ENDURANCE_SEC }) };
  }
}

function getDistanceTargets({ category }: StepExercise): StepTargets {
  if (category === 'run') return { sets: createSets(1, { distanceM: DEFAULT_RUN_M }) };
  if (category === 'ride') return { sets: createSets(1, { distanceM: DEFAULT_RIDE_M }) };
  if (category !== 'strength') return { sets: createSets(1, { distanceM: DEFAULT_DISTANCE_M }) };

  const sets = createSets(DEFAULT_SET_COUNT, { distanceM: DEFAULT_CARRY_M });
  return { sets, restSec: DEFAULT_REST_SEC };
}

function getDefaultTargets(exercise: StepExercise): StepTargets {
  switch (exercise.measure) {
    case 'reps':
      return {
        sets: createSets(DEFAULT_SET_COUNT, { reps: DEFAULT_REPS }),
        restSec: DEFAULT_REST_SEC,
      };
    case 'time':
      return getTimeTargets(exercise);
    case 'distance':
      return getDistanceTargets(exercise);
  }
}

/** The step with which `exercise` is added to a workout. It has no target weight. */
export function createDefaultStep(exercise: StepExercise): Step {
  return createStep({
    kind: exercise.measure,
    exerciseId: exercise.id,
    ...getDefaultTargets(exercise),
  });
}
