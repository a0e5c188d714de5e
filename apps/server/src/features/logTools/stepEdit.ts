import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  changeDifficulty,
  type ExerciseContext,
  insertExercise,
  overrideTargets,
  resizeWorkout,
  substituteExercise,
  type TargetOverrides,
  type TrainingHistory,
} from '@workout-meal-log/domain/planner';
import {
  groupLinkedSteps,
  isWorkStep,
  type PlannedWorkout,
  removeLinkedStep,
  type Step,
} from '@workout-meal-log/domain/plans';

import { ToolInputError } from './logTool';

export const STEP_ACTIONS = [
  'easier',
  'harder',
  'setDuration',
  'setTargets',
  'addExercise',
  'removeExercise',
  'replaceExercise',
] as const;

/** An action calls only the getters that it needs, so a getter throws for a missing argument. */
export interface StepEdit {
  action: (typeof STEP_ACTIONS)[number];
  overrides: TargetOverrides;
  getDurationMin: () => number;
  getStepIndex: () => number;
  getNewExercise: () => Exercise;
}

export function requireArgument<
  Input extends { action: string },
  Name extends keyof Input & string,
>(input: Input, name: Name): NonNullable<Input[Name]> {
  const value = input[name];
  if (value !== null && value !== undefined) return value;
  throw new ToolInputError(`${name} is required for the action ${input.action}`);
}

/** The steps of an exercise. A warm-up or cool-down counts only when there is no other. */
export function listStepIndexes(steps: Step[], exerciseId: string): number[] {
  const matchingSteps = steps.filter((step) => step.exerciseId === exerciseId);
  const workSteps = matchingSteps.filter(isWorkStep);
  return (workSteps.length > 0 ? workSteps : matchingSteps).map((step) => steps.indexOf(step));
}

/** An interval's recovery gets the same set count. The other half of a superset keeps its own. */
function setStepTargets(
  { type, steps }: PlannedWorkout,
  stepIndex: number,
  overrides: TargetOverrides,
): Step[] {
  const namedStep = steps[stepIndex];
  const recoveryOverrides = { setCount: overrides.setCount, reps: null, weightKg: null };
  const hasIntervals = type === 'run' || type === 'ride';
  return groupLinkedSteps(steps).flatMap((group) => {
    if (!namedStep || !group.includes(namedStep)) return group;
    return group.map((step) => {
      if (step === namedStep) return overrideTargets(step, overrides);
      return hasIntervals ? overrideTargets(step, recoveryOverrides) : step;
    });
  });
}

export function applyStepEdit(
  plan: PlannedWorkout,
  { action, overrides, getDurationMin, getStepIndex, getNewExercise }: StepEdit,
  context: TrainingHistory & ExerciseContext,
): Step[] {
  switch (action) {
    case 'easier':
    case 'harder':
      return changeDifficulty(plan, action, context);
    case 'setDuration':
      return resizeWorkout(plan, getDurationMin(), context.units);
    case 'setTargets':
      return setStepTargets(plan, getStepIndex(), overrides);
    case 'removeExercise':
      return removeLinkedStep(plan.steps, getStepIndex());
    case 'addExercise':
      return insertExercise(plan.steps, getNewExercise(), overrides, context);
    case 'replaceExercise': {
      const stepIndex = getStepIndex();
      return plan.steps.map((step, index) =>
        index === stepIndex
          ? overrideTargets(substituteExercise(step, getNewExercise(), context), overrides)
          : step,
      );
    }
  }
}
