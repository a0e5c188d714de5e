import { draftCreate } from '@workout-meal-log/domain/changes';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { MEALS, scaleNutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

import { createFoodEntry, readNutritionBalance, resolveLoggedDay } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { loggedDateSchema, timeSchema } from '../inputs/dateInput';
import { foodsSchema, resolveMeal } from '../inputs/foodInput';
import { createFoodView, createNutrientsView } from '../views/entryViews';

export const logFoodTool = defineWriteTool({
  name: 'log_food',
  title: 'Log food',
  description:
    'Logs one meal or snack as one entry of at most 5000 kcal. For everyday foods give only text: the app’s catalog computes the nutrients, with no search needed. Give nutrients when the user states them, or for a restaurant or regional dish. Returns what each food was matched to, and what remains of that day’s target.',
  isDestructive: false,
  inputSchema: z.strictObject({
    description: nameSchema.describe('The name of the entry, such as "Two eggs and toast"'),
    foods: foodsSchema,
    meal: z.enum(MEALS).optional().describe('Default: by the time of day'),
    date: loggedDateSchema.default('today'),
    time: timeSchema.optional(),
  }),
  async draft({ description, foods, meal, time, ...input }, log) {
    const date = resolveLoggedDay(input.date, log.today);
    const food = resolveMeal(log.foodCatalog, upperFirst(description), foods);
    const entry = createFoodEntry(food, { date, meal, time }, log);

    const { remaining } = await readNutritionBalance(log, date);
    const newRemaining = remaining && sumNutrients([remaining, scaleNutrients(entry, -1)]);
    return {
      drafts: [draftCreate('foodEntry', entry)],
      result: {
        food: createFoodView(entry, log),
        remainingThatDay: newRemaining && createNutrientsView(newRemaining),
      },
    };
  },
});
