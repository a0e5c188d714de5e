import { type Actor, draftCreate } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import {
  type Meal,
  MEALS,
  type PortionedFood,
  TYPICAL_MEAL_TIMES,
} from '@workout-meal-log/domain/nutrition';

import type { DemoBatch, DemoContext } from './DemoContext';
import { MENUS } from './foodMenus';

const JITTER_MIN = 20;
const MEALS_PER_ASSISTANT_MEAL = 20;

function chooseActor({ getRandomInteger }: DemoContext, foods: PortionedFood[]): Actor {
  if (foods.some(({ source }) => source === 'text')) return 'coach';
  return getRandomInteger(1, MEALS_PER_ASSISTANT_MEAL) === 1 ? 'assistant' : 'user';
}

function buildMeal(context: DemoContext, date: LocalDate, meal: Meal): DemoBatch {
  const menus = MENUS[meal];
  const foods = menus[context.getRandomInteger(0, menus.length - 1)] ?? [];
  const eatenAt = context.getInstantNear(date, TYPICAL_MEAL_TIMES[meal], JITTER_MIN);
  const drafts = foods.map((food) => {
    const id = deriveId('demoFood', date, meal, food.description);
    return draftCreate('foodEntry', { ...food, id, date, meal, eatenAt });
  });
  return { createdAt: eatenAt, actor: chooseActor(context, foods), drafts };
}

export function buildFoodHistory(context: DemoContext): DemoBatch[] {
  return context.dates.flatMap((date) => MEALS.map((meal) => buildMeal(context, date, meal)));
}
