import { nameSchema } from '@workout-meal-log/domain/fields';
import { createPortionedFood, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import {
  createOptionalNumberInputSchema,
  formatNumberInput,
  UNITS,
} from '@workout-meal-log/domain/units';
import { z } from 'zod';

import { createNutrientInput, type NutrientInput } from '../../../formatting/nutrientInput';
import { createNutrientSchemas, FOOD_WEIGHT_RANGE_G } from './nutrientSchemas';

/** The fields that define one portion of a food, as typed. */
export interface DefinitionInput extends NutrientInput {
  description: string;
  portionLabel: string;
  portionWeightG: string;
}

export function createDefinitionInput(food: Partial<PortionedFood>): DefinitionInput {
  return {
    ...createNutrientInput(food),
    description: food.description ?? '',
    portionLabel: food.portionLabel ?? '',
    portionWeightG: formatNumberInput(food.portionWeightG, UNITS.gram),
  };
}

/** Turns `bowl` into `1 bowl`, and empty text into `null`. */
function normalizePortionLabel(text: string): string | null {
  if (text === '') return null;
  return /^[\d¼½¾⅓⅔]/.test(text) ? text : `1 ${text}`;
}

/** Fields of `food` that the form does not show, such as its barcode, are kept. */
export function createDefinitionSchema(
  food: Partial<PortionedFood>,
): z.ZodType<PortionedFood, DefinitionInput> {
  return z
    .object({
      ...createNutrientSchemas(food),
      description: z.string().trim().pipe(nameSchema),
      portionLabel: z.string().trim().transform(normalizePortionLabel).pipe(nameSchema.nullable()),
      portionWeightG: createOptionalNumberInputSchema({
        unit: UNITS.gram,
        range: FOOD_WEIGHT_RANGE_G,
        initialValue: food.portionWeightG,
      }),
    })
    .transform((values) => createPortionedFood({ source: 'manual', ...food, ...values }));
}
