import { type ChangeDraft, draftSave } from '@workout-meal-log/domain/changes';
import { createPlanUpdate } from '@workout-meal-log/domain/coach';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import type { TrainingHistory } from '@workout-meal-log/domain/planner';
import { movePlan, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { readTrainingHistory, resolveMovedDay, ToolInputError, type UserLog } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { adjustmentsSchema, applyAdjustments } from '../inputs/adjustmentInput';
import { dateSchema, requireComingDate } from '../inputs/dateInput';
import { includeExercisesOf } from '../inputs/exerciseInput';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { resolveAtPath } from '../inputs/resolveEach';
import { resolveSteps, stepsSchema } from '../inputs/stepInput';
import { createPlanHeaderView } from '../views/trainingViews';

const MAX_UPDATE_COUNT = 30;

const updateSchema = z.strictObject({
  id: idInputSchema,
  date: dateSchema
    .optional()
    .describe(
      'YYYY-MM-DD, "today", "tomorrow" or a weekday name (in the workout’s own week, unless that day has passed)',
    ),
  title: nameSchema.optional(),
  type: z.enum(WORKOUT_TYPES).optional(),
  notes: textSchema.optional(),
  status: z.enum(['planned', 'skipped']).optional(),
  adjustments: adjustmentsSchema.optional(),
  steps: stepsSchema.optional().describe('Replaces all steps. Filled in as for create_plan'),
});

function applyUpdate(
  plan: PlannedWorkout,
  { date, steps, adjustments = [], ...fields }: z.infer<typeof updateSchema>,
  history: TrainingHistory,
  log: UserLog,
): PlannedWorkout {
  if (plan.status === 'done') {
    throw new ToolInputError('id is of a workout that is done. Change its log with edit_entry.');
  }
  const newDate = date && requireComingDate(resolveMovedDay(date, plan.date, log.today), log.today);
  const movedPlan = newDate ? movePlan(plan, newDate) : plan;
  const newSteps = steps ? resolveSteps(steps, includeExercisesOf(plan.steps, log)) : plan.steps;
  return applyAdjustments({ ...movedPlan, ...fields, steps: newSteps }, adjustments, history, log);
}

export const updatePlanTool = defineWriteTool({
  name: 'update_plan',
  title: 'Change planned workouts',
  description:
    'Moves, renames, skips or changes planned workouts, by their ids from get_overview or get_plan. Give only what changes. Prefer adjustments to replacing steps: the app fills in the numbers and keeps the rest. To remove a planned workout use delete_entries; to complete one, log_workout.',
  isDestructive: true,
  inputSchema: z.strictObject({
    updates: z
      .array(updateSchema)
      .min(1)
      .max(MAX_UPDATE_COUNT)
      .refine(
        (updates) => uniqBy(updates, ({ id }) => id).length === updates.length,
        'Expected each id once',
      ),
  }),
  async draft({ updates }, log) {
    const history = await readTrainingHistory(log);
    const drafts: ChangeDraft[] = [];
    const views: object[] = [];
    for (const [index, update] of updates.entries()) {
      const before = await requireEntry(log, 'plannedWorkout', update.id);
      const after = resolveAtPath(`updates.${index}`, () =>
        applyUpdate(before, update, history, log),
      );
      const { descriptions } = createPlanUpdate(before, after, log);
      drafts.push(draftSave('plannedWorkout', before, after));
      views.push({ ...createPlanHeaderView(after, log), changes: descriptions });
    }
    return { drafts, result: { plannedWorkouts: views } };
  },
});
