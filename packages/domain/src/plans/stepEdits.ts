import { range, takeWhile } from 'es-toolkit';

import type { SetValues } from '../workouts';
import { createDefaultStep, DEFAULT_REST_SEC, type StepExercise } from './createSteps';
import type { Step } from './step';
import { countRounds, groupLinkedSteps } from './stepGroups';

export type SetTargetField = Exclude<keyof SetValues, 'kind'>;

/** Removes sets from the end, or appends normal copies of the last set. */
export function resizeSets(sets: SetValues[], setCount: number): SetValues[] {
  const lastSet = sets.at(-1);
  if (!lastSet) return sets;
  return range(setCount).map((index) => sets[index] ?? { ...lastSet, kind: 'normal' });
}

/** Counts the set at `setIndex` and the sets directly after it with the same kind and `field`. */
export function countEqualSets(sets: SetValues[], setIndex: number, field: SetTargetField): number {
  const firstSet = sets[setIndex];
  return takeWhile(
    sets.slice(setIndex),
    (set) => set.kind === firstSet?.kind && set[field] === firstSet[field],
  ).length;
}

/** Counts `step` in `exercise.measure`. The targets are reset; the number of sets is kept. */
export function changeStepMeasure(step: Step, exercise: StepExercise): Step {
  const { kind, exerciseId, sets, countIn } = createDefaultStep(exercise);
  return {
    ...step,
    kind,
    exerciseId,
    countIn,
    sets: resizeSets(sets, step.sets.length),
    paceSecPerKm: kind === 'reps' ? null : step.paceSecPerKm,
  };
}

/** Weight and pace do not transfer to another exercise, so they are cleared. */
export function changeStepExercise(step: Step, exercise: StepExercise): Step {
  const sets = step.sets.map((set) => ({ ...set, weightKg: null }));
  const swappedStep = { ...step, exerciseId: exercise.id, sets, paceSecPerKm: null };
  // An exercise that is counted in distance, such as running, is also done for time.
  const keepsTargets =
    step.kind === exercise.measure || (step.kind === 'time' && exercise.measure === 'distance');
  return keepsTargets ? swappedStep : changeStepMeasure(swappedStep, exercise);
}

/** Gives `roundCount` sets to every step of `group`, which is a part of `steps`. */
export function setRoundCount<Item extends Step>(
  steps: Item[],
  group: Item[],
  roundCount: number,
): Item[] {
  return steps.map((step) =>
    group.includes(step) ? { ...step, sets: resizeSets(step.sets, roundCount) } : step,
  );
}

/** Reduces each rest step outside a group to one set: only a group repeats a rest. */
export function trimUnlinkedRests<Item extends Step>(steps: Item[]): Item[] {
  const unlinkedRests = groupLinkedSteps(steps)
    .filter((group) => group.length === 1)
    .flat()
    .filter(({ kind }) => kind === 'rest');
  return setRoundCount(steps, unlinkedRests, 1);
}

/** A linked step leads straight into the next one. An unlinked lift gets a rest again. */
export function changeStepLink<Item extends Omit<Step, 'sets'>>(
  step: Item,
  isLinkedToNext: boolean,
): Item {
  if (isLinkedToNext) return { ...step, isLinkedToNext, restSec: 0 };
  const needsRest = step.kind === 'reps' && step.restSec === 0;
  return { ...step, isLinkedToNext, restSec: needsRest ? DEFAULT_REST_SEC : step.restSec };
}

/** Links or unlinks a step and the next one. Linking extends every step to the group's rounds. */
export function setStepLink<Item extends Step>(
  steps: Item[],
  stepIndex: number,
  isLinkedToNext: boolean,
): Item[] {
  const step = steps[stepIndex];
  if (!step) return steps;

  const changedStep = changeStepLink(step, isLinkedToNext);
  const changedSteps = steps.map((other) => (other === step ? changedStep : other));
  if (!isLinkedToNext) return trimUnlinkedRests(changedSteps);

  const group = groupLinkedSteps(changedSteps).find((items) => items.includes(changedStep)) ?? [];
  return setRoundCount(changedSteps, group, countRounds(group));
}
