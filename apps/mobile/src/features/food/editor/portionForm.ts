import { textSchema } from '@workout-meal-log/domain/fields';
import {
  isMetricUnit,
  measureFood,
  nutrientsSchema,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import {
  createNumberInputSchema,
  formatNumberInput,
  type NumberInputRule,
  UNITS,
} from '@workout-meal-log/domain/units';
import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';

import { createNutrientInput, type NutrientInput } from '../../../formatting/nutrientInput';
import { COUNT_UNIT } from '../nutrients/describePortion';
import { AMOUNT_TOO_LARGE_MESSAGE } from '../nutrients/findFoodError';
import { createNutrientSchemas, FOOD_WEIGHT_RANGE_G } from './nutrientSchemas';

const PORTION_COUNT_RANGE = { min: 0.01, max: 1000 };

export interface PortionInput extends NutrientInput {
  description: string;
  /** In the unit that `measureFood` returns. */
  amount: string;
}

export function createAmountRule(food: PortionedFood): NumberInputRule {
  const { amount: initialValue, unit } = measureFood(food);
  return isMetricUnit(unit)
    ? { unit: UNITS.gram, range: FOOD_WEIGHT_RANGE_G, initialValue }
    : { unit: COUNT_UNIT, range: PORTION_COUNT_RANGE, initialValue };
}

export function createPortionInput(food: PortionedFood): PortionInput {
  return {
    ...createNutrientInput(food),
    description: food.description,
    amount: formatNumberInput(measureFood(food).amount, createAmountRule(food).unit),
  };
}

/** Returns `food` with the typed name and nutrients. An invalid number keeps its previous value. */
export function mergeTypedValues(food: PortionedFood, input: PortionInput): PortionedFood {
  const nutrients = mapValues(
    createNutrientSchemas(food),
    (schema, field) => schema.safeParse(input[field]).data ?? food[field],
  );
  return { ...food, ...nutrients, description: input.description };
}

/** The amount is only validated here: `food` was scaled to it while it was typed. */
export function createPortionSchema(food: PortionedFood): z.ZodType<PortionedFood, PortionInput> {
  return z
    .object({
      ...createNutrientSchemas(food),
      description: z.string().trim().pipe(textSchema.min(1, 'Enter a name')),
      amount: createNumberInputSchema(createAmountRule(food)),
    })
    .refine((values) => nutrientsSchema.safeParse(values).success, {
      path: ['amount'],
      error: AMOUNT_TOO_LARGE_MESSAGE,
    })
    .transform((values) => ({ ...food, ...omit(values, ['amount']) }));
}
