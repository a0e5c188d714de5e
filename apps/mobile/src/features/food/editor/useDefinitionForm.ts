import { zodResolver } from '@hookform/resolvers/zod';
import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createDefinitionInput,
  createDefinitionSchema,
  type DefinitionInput,
} from './definitionForm';

export type DefinitionForm = UseFormReturn<DefinitionInput, unknown, PortionedFood>;

/** `initialFood` prefills the form, and must describe one portion. */
export function useDefinitionForm(initialFood: Partial<PortionedFood>): DefinitionForm {
  return useForm({
    resolver: zodResolver(createDefinitionSchema(initialFood)),
    defaultValues: createDefinitionInput(initialFood),
  });
}
