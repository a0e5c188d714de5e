import type { LocalTime } from '../dates';
import type { Meal } from './foodEntry';

export const TYPICAL_MEAL_TIMES: Record<Meal, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '16:00',
  dinner: '19:00',
};

const MEAL_START_TIMES: { meal: Meal; startTime: LocalTime }[] = [
  { meal: 'breakfast', startTime: '04:00' },
  { meal: 'lunch', startTime: '11:00' },
  { meal: 'snack', startTime: '15:00' },
  { meal: 'dinner', startTime: '17:00' },
  { meal: 'snack', startTime: '22:00' },
];

/** For a past day: returns the meal after the last of breakfast, lunch and dinner that it has. */
export function suggestNextMeal(loggedMeals: Meal[]): Meal {
  if (loggedMeals.includes('dinner')) return 'snack';
  if (loggedMeals.includes('lunch')) return 'dinner';
  return loggedMeals.includes('breakfast') ? 'lunch' : 'breakfast';
}

export function suggestMeal(time: LocalTime): Meal {
  return MEAL_START_TIMES.findLast(({ startTime }) => startTime <= time)?.meal ?? 'snack';
}
