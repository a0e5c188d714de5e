import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  routineSchema,
  type Step,
  stepSchema,
  type WorkoutTemplate,
} from '@workout-meal-log/domain/plans';
import { omit } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** `key` identifies a step while it is reordered. It is not stored. */
export interface KeyedStep extends Step {
  key: number;
}

interface TemplateInput extends WorkoutTemplate {
  steps: KeyedStep[];
}

export type TemplateControl = Control<TemplateInput, unknown, WorkoutTemplate>;

// Reps may stay empty, for "as many as possible". A timer and GPS need a value at which to stop.
const keyedStepSchema = stepSchema
  .extend({ key: z.number() })
  .refine(({ kind, sets }) => kind !== 'time' || sets.every(({ durationSec }) => durationSec), {
    path: ['sets'],
    error: 'Enter a time for every set',
  })
  .refine(({ kind, sets }) => kind !== 'distance' || sets.every(({ distanceM }) => distanceM), {
    path: ['sets'],
    error: 'Enter a distance for every set',
  });

export const templateFormSchema: z.ZodType<WorkoutTemplate, TemplateInput> = routineSchema
  .pick({ type: true, notes: true })
  .extend({
    title: z.string().trim().pipe(nameSchema),
    steps: z.array(keyedStepSchema.transform((step) => omit(step, ['key']))),
  });

export function appendSteps(steps: KeyedStep[], addedSteps: Step[]): KeyedStep[] {
  const firstKey = Math.max(-1, ...steps.map(({ key }) => key)) + 1;
  return [...steps, ...addedSteps.map((step, index) => ({ ...step, key: firstKey + index }))];
}

export function createTemplateInput(template: WorkoutTemplate | null): TemplateInput {
  return {
    title: template?.title ?? '',
    type: template?.type ?? 'strength',
    notes: template?.notes ?? '',
    steps: appendSteps([], template?.steps ?? []),
  };
}
