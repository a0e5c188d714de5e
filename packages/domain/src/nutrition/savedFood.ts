import { z } from 'zod';

import { idSchema, nameSchema } from '../fields';
import { barcodeSchema, foodItemSchema } from './foodEntry';
import { nutrientsSchema } from './nutrients';

export const SAVED_FOOD_KINDS = ['favorite', 'custom', 'meal'] as const;

/** A favourite, a custom food or a saved meal. The nutrients are those of one portion. */
export const savedFoodSchema = nutrientsSchema.extend({
  id: idSchema,
  kind: z.enum(SAVED_FOOD_KINDS),
  name: nameSchema,
  portionLabel: nameSchema.nullable(),
  portionWeightG: z.number().positive().nullable(),
  items: z.array(foodItemSchema),
  catalogFoodId: nameSchema.nullable(),
  barcode: barcodeSchema.nullable(),
});

export type SavedFood = z.infer<typeof savedFoodSchema>;
