import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Meal } from '@workout-meal-log/domain/nutrition';

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

/** One meal of one day. */
export interface MealSlot {
  date: LocalDate;
  meal: Meal;
}
