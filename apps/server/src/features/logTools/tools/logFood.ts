import { randomUUID } from 'node:crypto';

import { describeDate, describeQuantity, MAX_ESTIMATED_KCAL } from '@workout-meal-log/domain/coach';
import { type LocalDate, type LocalTime, toInstant } from '@workout-meal-log/domain/dates';
import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  combineFoods,
  type FoodEntry,
  type Meal,
  MEALS,
  type PortionedFood,
  suggestMeal,
  TYPICAL_MEAL_TIMES,
} from '@workout-meal-log/domain/nutrition';
import { UNITS } from '@workout-meal-log/domain/units';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

import { daySchema, resolveLoggedDay } from '../dayInput';
import { createReply, defineTool, type ToolContext } from '../logTool';
import { readNutritionBalance, type UserLog } from '../userLog';
import { foodInputSchema, resolveFoods } from './resolveFoods';

export const MAX_FOOD_COUNT = 40;

function describeKcal(kcal: number): string {
  return describeQuantity(kcal, UNITS.kilocalorie);
}

async function describeBalance(entry: FoodEntry, context: ToolContext): Promise<string> {
  if (entry.date !== context.today) return `Here’s my estimate for ${describeDate(entry.date)}.`;

  const { remaining } = await readNutritionBalance(context, entry.date);
  if (!remaining) return 'Here’s my estimate.';

  // Rounded first, so that the sentence adds up with the number on the card.
  const remainingKcal = Math.round(remaining.kcal) - Math.round(entry.kcal);
  const remainingProteinG = Math.round(remaining.proteinG) - Math.round(entry.proteinG);
  if (remainingKcal < 0)
    return `That puts you ${describeKcal(-remainingKcal)} over today’s target.`;
  if (remainingProteinG <= 0)
    return `That leaves ${describeKcal(remainingKcal)}, with your protein target met.`;
  return `That leaves ${describeKcal(remainingKcal)} and ${describeQuantity(remainingProteinG, UNITS.gram)} of protein.`;
}

/** The time of day selects a missing meal. A missing time is now, or typical of the meal. */
export function createFoodEntry(
  food: PortionedFood,
  { date, time, ...stated }: { date: LocalDate; time?: LocalTime; meal?: Meal | null },
  { now, today, localTime, timeZone }: UserLog,
): FoodEntry {
  const meal = stated.meal ?? suggestMeal(time ?? localTime);
  const eatenAt =
    date === today && time === undefined
      ? now
      : toInstant({ date, time: time ?? TYPICAL_MEAL_TIMES[meal] }, timeZone);
  return { ...food, id: randomUUID(), date, eatenAt, meal };
}

export const logFoodTool = defineTool({
  name: 'logFood',
  description: 'Propose one entry for a meal that was eaten. The app looks up the nutrients.',
  inputSchema: z.object({
    description: nameSchema.describe('Such as "Two eggs and toast"'),
    foods: z.array(foodInputSchema).min(1).max(MAX_FOOD_COUNT),
    meal: z.enum(MEALS).nullable().default(null),
    day: daySchema,
  }),
  async run(input, context) {
    const food = combineFoods(resolveFoods(context.foodCatalog, input.foods), {
      description: upperFirst(input.description),
      source: context.hasPhoto ? 'photo' : 'text',
    });
    if (food.kcal > MAX_ESTIMATED_KCAL) {
      return createReply(
        `That comes to more than ${describeKcal(MAX_ESTIMATED_KCAL)}, the most that I can log as one entry. Check the amounts, or add it yourself in Food.`,
      );
    }

    const date = resolveLoggedDay(input.day, context.today);
    const foodEntry = createFoodEntry(food, { date, meal: input.meal }, context);
    return createReply(await describeBalance(foodEntry, context), {
      id: randomUUID(),
      kind: 'food',
      foodEntry,
    });
  },
});
