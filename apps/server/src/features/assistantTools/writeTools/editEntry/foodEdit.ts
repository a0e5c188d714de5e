import { draftSave } from '@workout-meal-log/domain/changes';
import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  type FoodEntry,
  MEALS,
  type PortionedFood,
  setPortionFactor,
} from '@workout-meal-log/domain/nutrition';
import { createRangeSchema } from '@workout-meal-log/domain/units';
import { z } from 'zod';

import type { UserLog } from '../../../logTools';
import type { Write } from '../../assistantTool';
import { loggedDateSchema, timeSchema } from '../../inputs/dateInput';
import { foodsSchema, requireBoundedEnergy, resolveMeal } from '../../inputs/foodInput';
import { requireEntry } from '../../inputs/idInput';
import { createFoodView } from '../../views/entryViews';
import { moveEntry } from './moveEntry';

const SCALE_RANGE = { min: 0.01, max: 100 };

export const foodEditSchema = z
  .strictObject({
    description: nameSchema,
    meal: z.enum(MEALS),
    date: loggedDateSchema,
    time: timeSchema,
    scaleBy: createRangeSchema(SCALE_RANGE).describe('Multiplies the amount: 0.5 for half of it'),
    foods: foodsSchema.describe('Replaces all foods and nutrients of the entry, as in log_food'),
  })
  .partial();

type FoodEdit = z.infer<typeof foodEditSchema>;

function editAmount(entry: FoodEntry, { foods, scaleBy }: FoodEdit, log: UserLog): PortionedFood {
  const food = foods ? resolveMeal(log.foodCatalog, entry.description, foods) : entry;
  if (scaleBy === undefined) return food;

  const scaledFood = setPortionFactor(food, food.portionFactor * scaleBy);
  // A manual entry may exceed the bound, and must still be reducible.
  return scaleBy > 1 ? requireBoundedEnergy(scaledFood) : scaledFood;
}

export async function draftFoodEdit(log: UserLog, id: string, edit: FoodEdit): Promise<Write> {
  const before = await requireEntry(log, 'foodEntry', id);
  const { date, instant } = moveEntry({ date: before.date, instant: before.eatenAt }, edit, log);
  const after = {
    ...editAmount(before, edit, log),
    id,
    date,
    eatenAt: instant,
    description: edit.description ?? before.description,
    meal: edit.meal ?? before.meal,
  };
  return {
    drafts: [draftSave('foodEntry', before, after)],
    result: { food: createFoodView(after, log) },
  };
}
