import { maxBy } from 'es-toolkit';

import { convertLoad, type ExerciseContext } from '../../planner';
import { isWorkStep, type PlannedWorkout, type Step } from '../../plans';
import type { UnitSystem } from '../../units';
import type { SetValues, Workout } from '../../workouts';
import { evaluateExercises, type ExerciseResult } from './exerciseResults';
import type { Outcome, Review } from './outcome';

const MAX_NAMED_EXERCISE_COUNT = 3;

const FINDINGS: { outcome: Outcome; describe: (names: string) => string }[] = [
  {
    outcome: 'met',
    describe: (names) => `You hit every target on ${names}, so you’re ready for a little more.`,
  },
  {
    outcome: 'nearMiss',
    describe: (names) => `You came close on ${names}, so stay at the same target.`,
  },
  {
    outcome: 'miss',
    describe: (names) => `The target was out of reach on ${names}, so it’s worth easing off.`,
  },
];

function listNames(results: ExerciseResult[]): string {
  if (results.length > MAX_NAMED_EXERCISE_COUNT) return `${results.length} exercises`;
  const names = results.map(({ exercise }) => exercise.name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function computeTopValue(topTarget: SetValues, result: ExerciseResult, units: UnitSystem): number {
  const { exercise, outcome, field, nextValue, reps } = result;
  const proposedValue =
    field === 'weightKg' && reps && topTarget.reps
      ? convertLoad({ weightKg: nextValue, reps }, topTarget.reps, exercise.equipment, units)
      : nextValue;
  // Success never lowers a target, and a miss never raises one.
  const plannedValue = topTarget[field] ?? proposedValue;
  return outcome === 'met'
    ? Math.max(plannedValue, proposedValue)
    : Math.min(plannedValue, proposedValue);
}

/** Moves every working set by as much as the top set, so that a pyramid keeps its shape. */
function adjustStep(step: Step, results: ExerciseResult[], units: UnitSystem): Step {
  const result = results.find(({ exercise }) => exercise.id === step.exerciseId);
  if (!result || !isWorkStep(step)) return step;

  const { field } = result;
  const workingSets = step.sets.filter(({ kind }) => kind !== 'warmUp');
  const topTarget = maxBy(workingSets, (set) => set[field] ?? 0);
  if (!topTarget) return step;

  const topValue = computeTopValue(topTarget, result, units);
  const sets = step.sets.map((set) => {
    const plannedValue = set[field];
    const offset = plannedValue === null ? 0 : (topTarget[field] ?? 0) - plannedValue;
    return set.kind === 'warmUp' || offset >= topValue
      ? set
      : { ...set, [field]: topValue - offset };
  });
  return { ...step, sets };
}

/** Adjusts each exercise of `plan` wherever it comes up again, except in yoga. */
export function reviewStrength(
  workout: Workout,
  plan: PlannedWorkout,
  comingPlans: PlannedWorkout[],
  context: ExerciseContext,
): Review {
  const results = evaluateExercises(workout, plan, context).filter(({ exercise }) =>
    ['strength', 'hold'].includes(exercise.category),
  );
  const findings = FINDINGS.flatMap(({ outcome, describe }) => {
    const matchingResults = results.filter((result) => result.outcome === outcome);
    return matchingResults.length > 0 ? [describe(listNames(matchingResults))] : [];
  });
  const adjustedPlans = comingPlans.map((comingPlan) => ({
    ...comingPlan,
    steps: comingPlan.steps.map((step) => adjustStep(step, results, context.units)),
  }));
  return { findings, adjustedPlans };
}
