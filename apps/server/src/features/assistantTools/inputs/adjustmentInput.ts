import { nameSchema } from '@workout-meal-log/domain/fields';
import { sessionDurationSchema, type TrainingHistory } from '@workout-meal-log/domain/planner';
import { MAX_SET_COUNT, type PlannedWorkout, type Step } from '@workout-meal-log/domain/plans';
import { REPS_RANGE } from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import {
  applyStepEdit,
  listStepIndexes,
  requireArgument,
  STEP_ACTIONS,
  type StepEdit,
  ToolInputError,
  type UserLog,
} from '../../logTools';
import { includeExercisesOf, resolveExerciseName } from './exerciseInput';
import { distanceSchema, loadSchema } from './quantityInput';
import { resolveAtPath } from './resolveEach';
import { durationSecSchema } from './setInput';

const MAX_ADJUSTMENT_COUNT = 20;

const adjustmentSchema = z.strictObject({
  action: z
    .enum(STEP_ACTIONS)
    .describe(
      'easier, harder and setDuration change the whole workout. The others need exercise, and take setCount, reps, weight, durationSec and distance',
    ),
  durationMin: sessionDurationSchema.optional().describe('For setDuration'),
  exercise: nameSchema.optional().describe('"Running" is the main part of a run'),
  newExercise: nameSchema.optional().describe('For replaceExercise'),
  setCount: z.int().min(1).max(MAX_SET_COUNT).optional(),
  reps: z.int().min(1).max(REPS_RANGE.max).optional(),
  weight: loadSchema.optional(),
  durationSec: durationSecSchema.optional().describe('Of each set of a timed exercise'),
  distance: distanceSchema.optional(),
});

export const adjustmentsSchema = z.array(adjustmentSchema).max(MAX_ADJUSTMENT_COUNT);

type Adjustment = z.infer<typeof adjustmentSchema>;

function findOnlyStepIndex(steps: Step[], name: string, log: UserLog): number {
  const { id } = resolveExerciseName(name, includeExercisesOf(steps, log));
  const [stepIndex, otherStepIndex] = listStepIndexes(steps, id);
  if (stepIndex !== undefined && otherStepIndex === undefined) return stepIndex;

  const exerciseIds = steps.flatMap(({ exerciseId }) => exerciseId ?? []);
  const names = exerciseIds.map((exerciseId) => log.getExercise(exerciseId).name);
  throw new ToolInputError(
    `exercise must match exactly one of the steps ${JSON.stringify(names)}. Otherwise, read them with get_plan and replace steps.`,
  );
}

function createStepEdit(steps: Step[], adjustment: Adjustment, log: UserLog): StepEdit {
  const { action, setCount = null, reps = null, weight = null, durationSec, distance } = adjustment;
  const newExerciseField = action === 'addExercise' ? 'exercise' : 'newExercise';
  return {
    action,
    overrides: { setCount, reps, weightKg: weight, durationSec, distanceM: distance || undefined },
    getDurationMin: () => requireArgument(adjustment, 'durationMin'),
    getStepIndex: () => findOnlyStepIndex(steps, requireArgument(adjustment, 'exercise'), log),
    getNewExercise: () =>
      resolveExerciseName(requireArgument(adjustment, newExerciseField), log, newExerciseField),
  };
}

export function applyAdjustments(
  plan: PlannedWorkout,
  adjustments: Adjustment[],
  history: TrainingHistory,
  log: UserLog,
): PlannedWorkout {
  const context = { ...history, getExercise: log.getExercise };
  let { steps } = plan;
  for (const [index, adjustment] of adjustments.entries()) {
    const edit = createStepEdit(steps, adjustment, log);
    const currentPlan = { ...plan, steps };
    steps = resolveAtPath(`adjustments.${index}`, () => applyStepEdit(currentPlan, edit, context));
  }
  if (adjustments.length > 0 && steps.every(({ kind }) => kind === 'rest')) {
    throw new ToolInputError('adjustments leave no exercise. Use delete_entries instead.');
  }
  return { ...plan, steps };
}
