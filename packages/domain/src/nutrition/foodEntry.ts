import { z } from 'zod';

import { instantSchema, localDateSchema } from '../dates';
import { idSchema, nameSchema, textSchema } from '../fields';
import { nutrientsSchema } from './nutrients';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const FOOD_SOURCES = ['search', 'text', 'photo', 'barcode', 'manual'] as const;

/** A GTIN, padded to 14 digits. */
export const barcodeSchema = z.string().regex(/^\d{14}$/);

/** One food inside an entry or a saved meal. */
export const foodItemSchema = nutrientsSchema.extend({
  name: nameSchema,
  portionLabel: nameSchema.nullable(),
  weightG: z.number().nonnegative().nullable(),
});

/**
 * The nutrients are totals: `portionFactor` is already applied to them. `portionLabel`,
 * `portionWeightG` and `items` describe a factor of 1.
 */
export const foodEntrySchema = nutrientsSchema.extend({
  id: idSchema,
  date: localDateSchema,
  eatenAt: instantSchema,
  meal: z.enum(MEALS),
  description: textSchema.min(1),
  portionFactor: z.number().positive(),
  portionLabel: nameSchema.nullable(),
  portionWeightG: z.number().positive().nullable(),
  items: z.array(foodItemSchema),
  source: z.enum(FOOD_SOURCES),
  catalogFoodId: nameSchema.nullable(),
  barcode: barcodeSchema.nullable(),
});

export type Meal = (typeof MEALS)[number];
export type FoodItem = z.infer<typeof foodItemSchema>;
export type FoodEntry = z.infer<typeof foodEntrySchema>;
