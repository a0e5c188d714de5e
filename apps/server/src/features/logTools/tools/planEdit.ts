import { describeDate } from '@workout-meal-log/domain/coach';
import { getWeekRange, type LocalDate } from '@workout-meal-log/domain/dates';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  sessionDurationSchema,
  UnfulfillableRequestError,
  WEEKDAYS,
} from '@workout-meal-log/domain/planner';
import { MAX_SET_COUNT, movePlan, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import { z } from 'zod';

import { daySchema, resolveDay } from '../dayInput';
import { findExercise, optionalNameSchema, requireExercise } from '../nameInput';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';
import { applyStepEdit, requireArgument, STEP_ACTIONS, type StepEdit } from '../stepEdit';
import { readTrainingHistory, type UserLog } from '../userLog';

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

function createStepEdit(
  plan: PlannedWorkout,
  action: StepEdit['action'],
  edit: PlanEdit,
  context: UserLog,
): StepEdit {
  const weightKg = resolveQuantity(edit.weight, 'weight', context.units);
  // Small models name an added exercise in either argument.
  const nameArgument = action === 'addExercise' && !edit.newExercise ? 'exercise' : 'newExercise';
  return {
    action,
    overrides: { setCount: edit.sets, reps: edit.reps, weightKg },
    getDurationMin: () => requireArgument(edit, 'durationMin'),
    getStepIndex: () => findStepIndex(plan, edit, context),
    getNewExercise: () => requireExercise(context.exercises, requireArgument(edit, nameArgument)),
  };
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
  const stepEdit = createStepEdit(plan, action, edit, context);
  const history = await readTrainingHistory(context);
  return { ...plan, steps: applyStepEdit(plan, stepEdit, { ...context, ...history }) };
}
