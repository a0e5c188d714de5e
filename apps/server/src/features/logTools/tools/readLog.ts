import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import { z } from 'zod';

import { daySchema, resolveDay, resolveLastDay } from '../dayInput';
import { defineTool, ToolInputError } from '../logTool';
import { optionalNameSchema, requireExercise } from '../nameInput';
import {
  readBodyRows,
  readFoodRows,
  readPlanRows,
  readSleepRows,
  readWorkoutRows,
} from './logRows';

const MAX_DAY_COUNT = 92;

const ROW_READERS = {
  food: readFoodRows,
  workouts: readWorkoutRows,
  sleep: readSleepRows,
  body: readBodyRows,
  plan: readPlanRows,
};

const inputSchema = z.object({
  topic: z.enum(['food', 'workouts', 'sleep', 'body', 'plan']),
  firstDay: daySchema,
  lastDay: daySchema,
  exercise: optionalNameSchema.describe('Filters workouts'),
});

/** Without days, the range is the coming week for the plan and the past week for anything else. */
function resolveRange(
  { topic, firstDay, lastDay }: z.infer<typeof inputSchema>,
  today: LocalDate,
): DateRange {
  if (topic === 'plan') {
    const firstDate = resolveDay(firstDay ?? today, today, 'future');
    return {
      firstDate,
      lastDate: resolveLastDay(lastDay ?? addDays(firstDate, DAYS_PER_WEEK - 1), firstDate, today),
    };
  }
  const lastDate = resolveDay(lastDay ?? today, today, 'past');
  return {
    firstDate: resolveDay(firstDay ?? addDays(lastDate, 1 - DAYS_PER_WEEK), today, 'past'),
    lastDate,
  };
}

export const readLogTool = defineTool({
  name: 'readLog',
  description: `Read up to ${MAX_DAY_COUNT} days of the log or the plan.`,
  inputSchema,
  async run(input, context) {
    const range = resolveRange(input, context.today);
    const dayCount = countDaysBetween(range.firstDate, range.lastDate) + 1;
    if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
      throw new ToolInputError(
        `firstDay to lastDay must span 1 to ${MAX_DAY_COUNT} days, received ${dayCount}`,
      );
    }
    const exerciseId = input.exercise && requireExercise(context.exercises, input.exercise).id;
    return { kind: 'rows', rows: await ROW_READERS[input.topic](context, range, exerciseId) };
  },
});
