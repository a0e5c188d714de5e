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
import { type PlannedWorkout, removeLinkedStep, type Step } from '@workout-meal-log/domain/plans';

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

export function applyStepEdit(
  plan: PlannedWorkout,
  { action, overrides, getDurationMin, getStepIndex, getNewExercise }: StepEdit,
  context: TrainingHistory & ExerciseContext,
): Step[] {
  function updateNamedStep(updateStep: (step: Step) => Step): Step[] {
    const stepIndex = getStepIndex();
    return plan.steps.map((step, index) => (index === stepIndex ? updateStep(step) : step));
  }

  switch (action) {
    case 'easier':
    case 'harder':
      return changeDifficulty(plan, action, context);
    case 'setDuration':
      return resizeWorkout(plan, getDurationMin(), context.units);
    case 'setTargets':
      return updateNamedStep((step) => overrideTargets(step, overrides));
    case 'removeExercise':
      return removeLinkedStep(plan.steps, getStepIndex());
    case 'addExercise':
      return insertExercise(plan.steps, getNewExercise(), overrides, context);
    case 'replaceExercise':
      return updateNamedStep((step) =>
        overrideTargets(substituteExercise(step, getNewExercise(), context), overrides),
      );
  }
}
