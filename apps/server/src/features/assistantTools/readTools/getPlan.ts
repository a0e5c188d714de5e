import { addDays } from '@workout-meal-log/domain/dates';
import { z } from 'zod';

import { ALL_ROWS, readRowsInRange, resolveDay, resolveLastDay } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { dateSchema, plannedDateSchema, requireOrderedRange } from '../inputs/dateInput';
import { getPageByIndex, indexCursorSchema } from '../pages';
import { createPlanView } from '../views/trainingViews';

const DEFAULT_DAY_COUNT = 14;

export const getPlanTool = defineReadTool({
  name: 'get_plan',
  title: 'Get the training plan',
  description:
    'Returns planned workouts in date order, with their ids, status (planned, done, missed, skipped or discarded) and steps. The steps are in the format that create_plan and update_plan accept. For missed workouts, give a past firstDate.',
  inputSchema: z.strictObject({
    firstDate: plannedDateSchema.default('today'),
    lastDate: dateSchema
      .optional()
      .describe(`Inclusive, in the format of firstDate. Default: ${DEFAULT_DAY_COUNT} days in all`),
    cursor: indexCursorSchema,
  }),
  async read(input, log) {
    const firstDate = resolveDay(input.firstDate, log.today, 'future');
    const lastDay = input.lastDate ?? addDays(firstDate, DEFAULT_DAY_COUNT - 1);
    const lastDate = resolveLastDay(lastDay, firstDate, log.today);
    const range = requireOrderedRange({ firstDate, lastDate });
    const plans = await readRowsInRange(log, 'plannedWorkout', range, ALL_ROWS);
    const { views, nextCursor } = getPageByIndex(plans.reverse(), input.cursor, (plan) =>
      createPlanView(plan, log),
    );
    return { ...range, plannedWorkouts: views, nextCursor };
  },
});
