import { compact, isEqual, maxBy } from 'es-toolkit';

import type { ExerciseContext } from '../planner';
import type { PlannedWorkout, Step } from '../plans';
import { UNITS, type UnitSystem } from '../units';
import type { SetValues } from '../workouts';
import type { PlanUpdate } from './cards';
import {
  describeDate,
  describeDistance,
  describeDuration,
  describeQuantity,
  describeWeight,
} from './phrases';

/** A repeat is `400 m`, not `0.4 km`. */
function describeSetDistance(distanceM: number, units: UnitSystem): string {
  const isInMetres = units === 'metric' && distanceM < UNITS.kilometre.storedValuePerUnit;
  return isInMetres ? describeQuantity(distanceM, UNITS.metre) : describeDistance(distanceM, units);
}

function describeAmount({ reps, distanceM, durationSec }: SetValues, units: UnitSystem): string {
  if (reps !== null) return String(reps);
  if (distanceM !== null) return describeSetDistance(distanceM, units);
  return durationSec === null ? 'open' : describeDuration(durationSec);
}

/** Describes the working sets by their count and the heaviest of them. */
function describeSetParts(
  sets: SetValues[],
  units: UnitSystem,
): { volume: string; load: string | null } {
  const workingSets = sets.filter(({ kind }) => kind !== 'warmUp');
  const topSet = maxBy(workingSets, ({ weightKg }) => weightKg ?? 0);
  if (!topSet) return { volume: 'warm-up', load: null };

  const amount = describeAmount(topSet, units);
  const isContinuous = workingSets.length === 1 && topSet.reps === null;
  return {
    volume: isContinuous ? amount : `${workingSets.length} × ${amount}`,
    load: topSet.weightKg ? describeWeight(topSet.weightKg, units) : null,
  };
}

/** `3 × 5 at 80 kg`, `6 × 2 min` or `5 km` */
export function describeSetTargets(sets: SetValues[], units: UnitSystem): string {
  const { volume, load } = describeSetParts(sets, units);
  return load === null ? volume : `${volume} at ${load}`;
}

/** `75 kg × 5, 82.5 kg × 5` */
function describeEachSet(sets: SetValues[], units: UnitSystem): string {
  return sets
    .filter(({ kind }) => kind !== 'warmUp')
    .map((set) =>
      compact([
        set.weightKg && describeWeight(set.weightKg, units),
        describeAmount(set, units),
      ]).join(' × '),
    )
    .join(', ');
}

function describeSetChange(before: SetValues[], after: SetValues[], units: UnitSystem): string {
  const beforeParts = describeSetParts(before, units);
  const afterParts = describeSetParts(after, units);
  if (isEqual(beforeParts, afterParts)) {
    return `${describeEachSet(before, units)} → ${describeEachSet(after, units)}`;
  }
  if (beforeParts.volume === afterParts.volume && beforeParts.load && afterParts.load) {
    return `${beforeParts.load} → ${afterParts.load}`;
  }
  return `${describeSetTargets(before, units)} → ${describeSetTargets(after, units)}`;
}

/** Pairs the nth step of an exercise in `steps` with its nth step in `otherSteps`. */
function findCounterpart(steps: Step[], index: number, otherSteps: Step[]): Step | undefined {
  const isSameExercise = (step: Step): boolean => step.exerciseId === steps[index]?.exerciseId;
  return otherSteps.filter(isSameExercise)[steps.slice(0, index).filter(isSameExercise).length];
}

function describeStepChanges(
  before: Step[],
  after: Step[],
  { units, getExercise }: ExerciseContext,
): string[] {
  const getName = ({ exerciseId }: Step): string =>
    exerciseId === null ? 'Rest' : getExercise(exerciseId).name;
  const removals = before
    .filter((_step, index) => !findCounterpart(before, index, after))
    .map((step) => `${getName(step)}: removed`);
  const changes = after.map((step, index) => {
    const previousStep = findCounterpart(after, index, before);
    if (!previousStep) return `${getName(step)}: added, ${describeSetTargets(step.sets, units)}`;
    if (isEqual(previousStep.sets, step.sets)) return null;
    return `${getName(step)}: ${describeSetChange(previousStep.sets, step.sets, units)}`;
  });
  return [...removals, ...compact(changes)];
}

export function createPlanUpdate(
  before: PlannedWorkout,
  after: PlannedWorkout | null,
  context: ExerciseContext,
): PlanUpdate {
  if (after === null) return { before, after, descriptions: ['Removed from your plan'] };

  const move =
    before.date !== after.date && `${describeDate(before.date)} → ${describeDate(after.date)}`;
  const descriptions = compact([move, ...describeStepChanges(before.steps, after.steps, context)]);
  return { before, after, descriptions };
}
