import { zodResolver } from '@hookform/resolvers/zod';
import { type PortionedFood, setAmount } from '@workout-meal-log/domain/nutrition';
import { createNumberInputSchema } from '@workout-meal-log/domain/units';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createAmountRule,
  createPortionInput,
  createPortionSchema,
  mergeTypedValues,
  type PortionInput,
} from './portionForm';

type FoodUpdate = (food: PortionedFood) => PortionedFood;

export interface PortionForm {
  methods: UseFormReturn<PortionInput, unknown, PortionedFood>;
  /** The unrounded values behind the fields, so that repeated scaling causes no drift. */
  food: PortionedFood;
  /** Applies `update` to the food as typed, and shows the result in the fields. */
  updateFood: (update: FoodUpdate) => void;
  typeAmount: (text: string) => void;
}

export function usePortionForm(initialFood: PortionedFood): PortionForm {
  const [food, setFood] = useState(initialFood);
  const methods = useForm({
    resolver: zodResolver(createPortionSchema(food)),
    defaultValues: createPortionInput(initialFood),
  });

  function updateFood(update: FoodUpdate): void {
    const updatedFood = update(mergeTypedValues(food, methods.getValues()));
    setFood(updatedFood);
    methods.reset(createPortionInput(updatedFood), { keepFieldsRef: true });
  }

  function typeAmount(text: string): void {
    const amount = createNumberInputSchema(createAmountRule(food)).safeParse(text).data;
    if (amount !== undefined) updateFood((typedFood) => setAmount(typedFood, amount));
    // The field keeps partial text such as "1," as typed.
    methods.setValue('amount', text);
  }

  return { methods, food, updateFood, typeAmount };
}
