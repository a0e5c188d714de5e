import {
  type CustomExercise,
  customExerciseSchema,
  type Exercise,
  normalizeExerciseName,
} from '@workout-meal-log/domain/exercises';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

export function createDefaultExercise(id: string, name: string): CustomExercise {
  return {
    id,
    name: upperFirst(name.trim()),
    category: 'strength',
    equipment: 'other',
    loadType: 'external',
    measure: 'reps',
    primaryMuscles: [],
    animationId: null,
    isArchived: false,
  };
}

/** Refuses a name that another of `exercises` has. */
export function createCustomExerciseFormSchema(
  exercises: readonly Exercise[],
): z.ZodType<CustomExercise, CustomExercise> {
  function hasUniqueName({ id, name }: CustomExercise): boolean {
    const normalizedName = normalizeExerciseName(name);
    return exercises.every(
      (other) => other.id === id || normalizeExerciseName(other.name) !== normalizedName,
    );
  }

  return customExerciseSchema
    .extend({ name: z.string().trim().pipe(customExerciseSchema.shape.name) })
    .refine(hasUniqueName, {
      path: ['name'],
      error: 'There is already an exercise with this name',
    });
}
