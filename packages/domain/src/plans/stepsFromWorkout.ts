import { chunk, pick } from 'es-toolkit';

import {
  groupSetsByExercise,
  isPerformedSet,
  type SetLog,
  type SetValues,
  type Workout,
  type WorkoutType,
} from '../workouts';
import { createSets, createStep, DEFAULT_REST_SEC } from './createSteps';
import { MAX_STEP_COUNT } from './plannedWorkout';
import { MAX_SET_COUNT, type Step } from './step';
import { changeStepLink } from './stepEdits';

/** The built-in exercise of which a run or a ride consists. */
export const MAIN_EXERCISE_IDS: Partial<Record<WorkoutType, string>> = {
  run: 'running',
  ride: 'cycling',
};

type WorkoutContent = Pick<Workout, 'type' | 'sets' | 'durationSec' | 'distanceM'>;

function inferStepKind(sets: SetValues[]): Step['kind'] {
  if (sets.some(({ reps }) => reps)) return 'reps';
  if (sets.some(({ distanceM }) => distanceM)) return 'distance';
  if (sets.some(({ durationSec }) => durationSec)) return 'time';
  return 'reps';
}

function createStepFromSets(exerciseId: string, sets: SetLog[], type: WorkoutType): Step {
  const kind = inferStepKind(sets);
  const isContinuous = type === 'run' || type === 'ride';
  return createStep({
    kind,
    exerciseId,
    sets: sets.map((set) => pick(set, ['kind', 'reps', 'weightKg', 'durationSec', 'distanceM'])),
    restSec: isContinuous || type === 'yoga' ? 0 : DEFAULT_REST_SEC,
    countIn: kind === 'time' && !isContinuous,
  });
}

function createStepsFromTotals({ type, distanceM, durationSec }: WorkoutContent): Step[] {
  const exerciseId = MAIN_EXERCISE_IDS[type];
  if (!exerciseId) return [];
  if (!distanceM) {
    return [createStep({ kind: 'time', exerciseId, sets: createSets(1, { durationSec }) })];
  }
  return [createStep({ kind: 'distance', exerciseId, sets: createSets(1, { distanceM }) })];
}

/** In a superset, a set of `nextStep` directly follows one of `step` in more than one round. */
function isSuperset(sets: SetLog[], step: Step, nextStep: Step | undefined): boolean {
  if (!nextStep || nextStep.exerciseId === step.exerciseId) return false;
  const rounds = sets.filter(
    ({ exerciseId }, index) =>
      exerciseId === step.exerciseId && sets[index + 1]?.exerciseId === nextStep.exerciseId,
  );
  return rounds.length > 1;
}

function linkSupersets(steps: Step[], sets: SetLog[]): Step[] {
  return steps.map((step, index) =>
    isSuperset(sets, step, steps[index + 1]) ? changeStepLink(step, true) : step,
  );
}

/**
 * Returns steps whose targets are the performed sets of `workout`, one step for each exercise.
 * A run or a ride becomes one step of its total distance, or of its duration when it has none.
 */
export function createStepsFromWorkout(workout: WorkoutContent): Step[] {
  const stepsFromTotals = createStepsFromTotals(workout);
  if (stepsFromTotals.length > 0) return stepsFromTotals;

  const performedSets = workout.sets.filter(isPerformedSet);
  // A flow returns to its poses, so grouping them would change its order.
  const exerciseGroups =
    workout.type === 'yoga'
      ? performedSets.map((set) => ({ exerciseId: set.exerciseId, sets: [set] }))
      : groupSetsByExercise(performedSets);
  const allSteps = exerciseGroups.flatMap(({ exerciseId, sets }) =>
    chunk(sets, MAX_SET_COUNT).map((stepSets) =>
      createStepFromSets(exerciseId, stepSets, workout.type),
    ),
  );
  const steps = allSteps.slice(0, MAX_STEP_COUNT);
  return workout.type === 'yoga' ? steps : linkSupersets(steps, performedSets);
}
