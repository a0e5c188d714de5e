import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  combineFoods,
  nutrientsSchema,
  type PortionedFood,
  sumNutrients,
} from '@workout-meal-log/domain/nutrition';
import { z } from 'zod';

import { AMOUNT_TOO_LARGE_MESSAGE } from '../nutrients/findFoodError';

export const savedMealSchema = z
  .object({
    name: z.string().trim().pipe(nameSchema),
    // Each food was validated by the form or the catalog that produced it.
    foods: z
      .custom<PortionedFood[]>()
      .refine((foods) => foods.length > 0, 'Add at least one food')
      .refine(
        (foods) => nutrientsSchema.safeParse(sumNutrients(foods)).success,
        AMOUNT_TOO_LARGE_MESSAGE,
      ),
  })
  .transform(({ name, foods }) => combineFoods(foods, { description: name, source: 'manual' }));
