import { z } from 'zod';

import { textSchema } from '../fields';
import { estimatedFoodEntrySchema } from './cards';

/** `POST /api/coach/meal-text`. It stores no chat message. */
export const mealTextRequestSchema = z.object({ text: textSchema.trim().min(1) });

export const mealTextResponseSchema = z.object({
  /** One `PortionedFood` per food in the whole text; empty when the text names no food. */
  foods: z.array(
    estimatedFoodEntrySchema.omit({ id: true, date: true, eatenAt: true, meal: true }),
  ),
});

export type MealTextResponse = z.infer<typeof mealTextResponseSchema>;
