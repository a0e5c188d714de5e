import { isEqual, omit, pickBy, uniqWith } from 'es-toolkit';

import type { Step } from '../plans';
import type { SetValues } from '../workouts';
import type { PlayerState, PlayerStep } from './playerState';
import { findMatchingSet } from './prefill';
import { pickSetValues } from './results';

const ROUTINE_UPDATES = ['none', 'weights', 'all'] as const;

/** What Finish copies from a workout to the routine that it started from. */
export type RoutineUpdate = (typeof ROUTINE_UPDATES)[number];

/** Returns, as `null`, the values that `routineSteps` leave open in every set of an exercise. */
function getOpenValues(routineSteps: Step[], { exerciseId, kind }: PlayerStep): Partial<SetValues> {
  const sets = routineSteps
    .filter((step) => step.exerciseId === exerciseId && step.kind === kind)
    .flatMap((step) => step.sets);
  if (sets.length === 0) return {};
  return pickBy({ weightKg: null, reps: null }, (_, field) =>
    sets.every((set) => set[field] === null),
  );
}

function copyStep(step: PlayerStep, routineSteps: Step[]): Step {
  const openValues = getOpenValues(routineSteps, step);
  const sets = step.sets.map((set) => ({ ...pickSetValues(set), ...openValues }));
  return { ...omit(step, ['id', 'firstRoundIndex']), sets };
}

/** Pairs the steps of one exercise in order, unless one of them was added or removed. */
function findPlayerStep(
  state: PlayerState,
  routineSteps: Step[],
  step: Step,
): PlayerStep | undefined {
  const hasExercise = ({ exerciseId }: Step): boolean => exerciseId === step.exerciseId;
  const plannedSteps = routineSteps.filter(hasExercise);
  const playerSteps = state.steps.filter(hasExercise);
  if (playerSteps.length !== plannedSteps.length) return undefined;
  return playerSteps[plannedSteps.indexOf(step)];
}

function copyWeights(step: Step, playerStep: PlayerStep | undefined): Step {
  if (!playerStep?.sets.some(({ status }) => status === 'done')) return step;
  const sets = step.sets.map((set, setIndex) => {
    const playerSet = findMatchingSet(step.sets, setIndex, playerStep.sets);
    if (set.weightKg === null || !playerSet || playerSet.reps === 0) return set;
    return { ...set, weightKg: playerSet.weightKg ?? set.weightKg };
  });
  return { ...step, sets };
}

/**
 * Returns the steps that replace `routineSteps`. Open weights and reps stay open, so that they are
 * still prefilled from the latest workout.
 */
export function updateRoutineSteps(
  state: PlayerState,
  routineSteps: Step[],
  update: RoutineUpdate,
): Step[] {
  switch (update) {
    case 'none':
      return routineSteps;
    case 'weights':
      return routineSteps.map((step) =>
        copyWeights(step, findPlayerStep(state, routineSteps, step)),
      );
    case 'all':
      return state.steps.map((step) => copyStep(step, routineSteps));
  }
}

/** Returns `none`, and each update that changes more than the ones before it. */
export function listRoutineUpdates(state: PlayerState, routineSteps: Step[]): RoutineUpdate[] {
  const getSteps = (update: RoutineUpdate): Step[] =>
    updateRoutineSteps(state, routineSteps, update);
  return uniqWith(ROUTINE_UPDATES, (first, second) => isEqual(getSteps(first), getSteps(second)));
}
