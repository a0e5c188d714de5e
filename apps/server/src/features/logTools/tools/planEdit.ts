import { describeDate } from '@workout-meal-log/domain/coach';
import { getWeekRange, type LocalDate } from '@workout-meal-log/domain/dates';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  changeDifficulty,
  insertExercise,
  overrideTargets,
  resizeWorkout,
  sessionDurationSchema,
  substituteExercise,
  UnfulfillableRequestError,
  WEEKDAYS,
} from '@workout-meal-log/domain/planner';
import {
  MAX_SET_COUNT,
  movePlan,
  type PlannedWorkout,
  removeLinkedStep,
  type Step,
} from '@workout-meal-log/domain/plans';
import { z } from 'zod';

import { daySchema, resolveDay } from '../dayInput';
import { ToolInputError } from '../logTool';
import { findExercise, optionalNameSchema, requireExercise } from '../nameInput';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';
import { readTrainingHistory, type UserLog } from '../userLog';

const STEP_ACTIONS = [
  'easier',
  'harder',
  'setDuration',
  'setTargets',
  'addExercise',
  'removeExercise',
  'replaceExercise',
] as const;

export const planEditSchema = z.object({
  action: z.enum(['move', 'remove', ...STEP_ACTIONS]),
  newDay: daySchema,
  durationMin: sessionDurationSchema.nullable().default(null),
  exercise: optionalNameSchema,
  newExercise: optionalNameSchema.describe('For replaceExercise'),
  sets: z.int().min(1).max(MAX_SET_COUNT).nullable().default(null),
  reps: z.int().min(1).nullable().default(null),
  weight: createQuantitySchema('80 kg'),
});

type PlanEdit = z.infer<typeof planEditSchema>;

function requireArgument<Name extends keyof PlanEdit>(
  edit: PlanEdit,
  name: Name,
): NonNullable<PlanEdit[Name]> {
  const value = edit[name];
  if (value === null) throw new ToolInputError(`${name} is required for the action ${edit.action}`);
  return value;
}

/** A weekday means that day of the workout's own week, unless it has passed. */
function resolveNewDate(plan: PlannedWorkout, newDay: string, today: LocalDate): LocalDate {
  const weekStartDate = getWeekRange(plan.date).firstDate;
  const isWeekday = WEEKDAYS.some((weekday) => weekday === newDay.toLowerCase());
  const date = resolveDay(
    newDay,
    isWeekday && weekStartDate > today ? weekStartDate : today,
    'future',
  );
  if (date < today)
    throw new UnfulfillableRequestError(`${describeDate(date)} has passed. Try a later day.`);
  return date;
}

export function findPlannedExercise(
  plan: PlannedWorkout,
  name: string,
  { getExercise }: UserLog,
): Exercise | undefined {
  const exerciseIds = plan.steps.flatMap(({ exerciseId }) => exerciseId ?? []);
  return findExercise(exerciseIds.map(getExercise), name);
}

function findStepIndex(plan: PlannedWorkout, edit: PlanEdit, context: UserLog): number {
  const name = requireArgument(edit, 'exercise');
  const exercise = findPlannedExercise(plan, name, context);
  if (!exercise) throw new UnfulfillableRequestError(`I couldn’t find “${name}” in ${plan.title}.`);
  return plan.steps.findIndex(({ exerciseId }) => exerciseId === exercise.id);
}

async function editSteps(
  plan: PlannedWorkout,
  action: (typeof STEP_ACTIONS)[number],
  edit: PlanEdit,
  context: UserLog,
): Promise<Step[]> {
  const weightKg = resolveQuantity(edit.weight, 'weight', context.units);
  const overrides = { setCount: edit.sets, reps: edit.reps, weightKg };

  function updateNamedStep(updateStep: (step: Step) => Step): Step[] {
    const stepIndex = findStepIndex(plan, edit, context);
    return plan.steps.map((step, index) => (index === stepIndex ? updateStep(step) : step));
  }

  switch (action) {
    case 'easier':
    case 'harder':
      return changeDifficulty(plan, action, context);
    case 'setDuration':
      return resizeWorkout(plan, requireArgument(edit, 'durationMin'), context.units);
    case 'setTargets':
      return updateNamedStep((step) => overrideTargets(step, overrides));
    case 'removeExercise':
      return removeLinkedStep(plan.steps, findStepIndex(plan, edit, context));
    case 'addExercise': {
      const exercise = requireExercise(
        context.exercises,
        edit.newExercise ?? requireArgument(edit, 'exercise'),
      );
      return insertExercise(plan.steps, exercise, overrides, await readTrainingHistory(context));
    }
    case 'replaceExercise': {
      const exercise = requireExercise(context.exercises, requireArgument(edit, 'newExercise'));
      const history = await readTrainingHistory(context);
      return updateNamedStep((step) =>
        overrideTargets(substituteExercise(step, exercise, history), overrides),
      );
    }
  }
}

/** Returns `plan` after `edit`, or `null` when it is removed. */
export async function applyPlanEdit(
  plan: PlannedWorkout,
  edit: PlanEdit,
  context: UserLog,
): Promise<PlannedWorkout | null> {
  const { action } = edit;
  if (action === 'remove') return null;
  if (action === 'move') {
    return movePlan(plan, resolveNewDate(plan, requireArgument(edit, 'newDay'), context.today));
  }
  return { ...plan, steps: await editSteps(plan, action, edit, context) };
}
