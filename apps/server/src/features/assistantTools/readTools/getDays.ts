import { addDays } from '@workout-meal-log/domain/dates';
import { type Nutrients, scaleNutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { getWeekday } from '@workout-meal-log/domain/planner';
import { computeAsleepMin } from '@workout-meal-log/domain/sleep';
import { z } from 'zod';

import type { UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { pastRangeShape, resolvePastRange } from '../inputs/dateInput';
import { dateCursorSchema, fillPage, getNextDateCursor, getPageRange } from '../pages';
import { type LoggedDay, readDays } from '../queries/dayQueries';
import {
  createBodyMetricView,
  createFoodView,
  createNightView,
  createNutrientsView,
  createWorkoutHeaderView,
} from '../views/entryViews';
import { formatWeight } from '../views/quantities';

function createNutritionView({ date, target, foodEntries }: LoggedDay): object {
  return {
    date,
    weekday: getWeekday(date),
    eaten: foodEntries.length > 0 ? createNutrientsView(sumNutrients(foodEntries)) : null,
    target: target && createNutrientsView(target),
  };
}

function createTotalsView(day: LoggedDay, { units }: UserLog): object {
  const weighIn = day.bodyMetrics.findLast(({ weightKg }) => weightKg !== null);
  return {
    ...createNutritionView(day),
    workoutCount: day.workouts.length,
    weight: weighIn && formatWeight(weighIn.weightKg, units),
    asleepMin: day.night && computeAsleepMin(day.night),
  };
}

function createEntriesView(day: LoggedDay, log: UserLog): object {
  return {
    ...createNutritionView(day),
    food: day.foodEntries.map((entry) => createFoodView(entry, log)),
    workouts: day.workouts.map((workout) => createWorkoutHeaderView(workout, log)),
    bodyMetrics: day.bodyMetrics.map((metric) => createBodyMetricView(metric, log)),
    sleep: day.night && createNightView(day.night, log),
  };
}

const DETAILS = {
  entries: { createView: createEntriesView, maxDayCount: 14 },
  totals: { createView: createTotalsView, maxDayCount: 92 },
};

/** A day without food was not logged, so it would distort the average. */
function computeAverageEaten(days: LoggedDay[]): Nutrients | null {
  const loggedDays = days.filter(({ foodEntries }) => foodEntries.length > 0);
  if (loggedDays.length < 2) return null;
  const total = sumNutrients(loggedDays.flatMap(({ foodEntries }) => foodEntries));
  return createNutrientsView(scaleNutrients(total, 1 / loggedDays.length));
}

export const getDaysTool = defineReadTool({
  name: 'get_days',
  title: 'Get the log by day',
  description:
    'Returns the log day by day, oldest first: calories and macros eaten against the target (kcal and grams), food entries, workouts, body measurements and sleep. Use it to find the id of an entry to edit or delete. Without firstDate it returns the one day lastDate. averageEaten covers the returned days that have food.',
  inputSchema: z.strictObject({
    ...pastRangeShape,
    detail: z
      .enum(['entries', 'totals'])
      .default('entries')
      .describe(
        `entries: every entry with its id, up to ${DETAILS.entries.maxDayCount} days a page. totals: daily sums, up to ${DETAILS.totals.maxDayCount} days a page`,
      ),
    cursor: dateCursorSchema,
  }),
  async read(input, log) {
    const { createView, maxDayCount } = DETAILS[input.detail];
    const range = resolvePastRange(input, log.today);
    const pageRange = getPageRange(range, input.cursor, maxDayCount);
    const days = await readDays(log, pageRange);
    const views = fillPage(days, (day) => createView(day, log));
    return {
      averageEaten: computeAverageEaten(days.slice(0, views.length)),
      days: views,
      nextCursor: getNextDateCursor(range, addDays(pageRange.firstDate, views.length - 1)),
    };
  },
});
