import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import { type LocalDate, toInstant } from '@workout-meal-log/domain/dates';
import {
  type FoodEntry,
  type Meal,
  type PortionedFood,
  suggestMeal,
  TYPICAL_MEAL_TIMES,
} from '@workout-meal-log/domain/nutrition';

import type { Log } from '../../database/Log';
import { type Clock, getLocalNow } from '../../services/Clock';

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

/** Where food is logged. Without a `date`, it is logged on the date on which it is saved. */
export interface MealSlot {
  date?: LocalDate;
  meal: Meal;
}

/** Returns the label for use inside a sentence, as in "Add to dinner". */
export function getMealName(meal: Meal): string {
  return MEAL_LABELS[meal].toLowerCase();
}

export function getCurrentMeal(clock: Clock): Meal {
  return suggestMeal(getLocalNow(clock).time);
}

/** Food for today is eaten now; food for another day, at the typical time of its meal. */
export function resolveMealSlot(
  clock: Clock,
  slot: MealSlot,
): Pick<FoodEntry, 'date' | 'eatenAt' | 'meal'> {
  const today = getLocalNow(clock).date;
  const { meal, date = today } = slot;
  const eatenAt =
    date === today
      ? clock.getNow()
      : toInstant({ date, time: TYPICAL_MEAL_TIMES[meal] }, clock.getTimeZone());
  return { date, eatenAt, meal };
}

export function draftFoodEntries(
  { clock, createId }: Pick<Log, 'clock' | 'createId'>,
  foods: PortionedFood[],
  slot: MealSlot,
): ChangeDraft[] {
  const slotFields = resolveMealSlot(clock, slot);
  return foods.map((food) => draftCreate('foodEntry', { ...food, ...slotFields, id: createId() }));
}
