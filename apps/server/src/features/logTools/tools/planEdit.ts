import { describeDate } from '@workout-meal-log/domain/coach';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import { sessionDurationSchema, UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import { MAX_SET_COUNT, movePlan, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import { z } from 'zod';

import { daySchema, resolveMovedDay } from '../dayInput';
import { findClosestExercise, optionalNameSchema, requireExercise } from '../nameInput';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';
import {
  applyStepEdit,
  listStepIndexes,
  requireArgument,
  STEP_ACTIONS,
  type StepEdit,
} from '../stepEdit';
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
  distance: createQuantitySchema('5 km'),
});

type PlanEdit = z.infer<typeof planEditSchema>;

function resolveNewDate(plan: PlannedWorkout, newDay: string, today: LocalDate): LocalDate {
  const date = resolveMovedDay(newDay, plan.date, today);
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
  return findClosestExercise(exerciseIds.map(getExercise), name);
}

function findStepIndex(plan: PlannedWorkout, edit: PlanEdit, context: UserLog): number {
  const name = requireArgument(edit, 'exercise');
  const exercise = findPlannedExercise(plan, name, context);
  const [stepIndex] = exercise ? listStepIndexes(plan.steps, exercise.id) : [];
  if (stepIndex !== undefined) return stepIndex;
  throw new UnfulfillableRequestError(`I couldn’t find “${name}” in ${plan.title}.`);
}

function createStepEdit(
  plan: PlannedWorkout,
  action: StepEdit['action'],
  edit: PlanEdit,
  context: UserLog,
): StepEdit {
  const weightKg = resolveQuantity(edit.weight, 'weight', context.units);
  const distanceM = resolveQuantity(edit.distance, 'distance', context.units) || undefined;
  // Small models name an added exercise in either argument.
  const nameArgument = action === 'addExercise' && !edit.newExercise ? 'exercise' : 'newExercise';
  return {
    action,
    overrides: { setCount: edit.sets, reps: edit.reps, weightKg, distanceM },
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
