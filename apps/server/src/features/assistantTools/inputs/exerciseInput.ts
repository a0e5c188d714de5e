import {
  type Exercise,
  type ExerciseCatalog,
  findExerciseByName,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import { ToolInputError } from '../../logTools';

const MAX_SUGGESTION_COUNT = 6;

export const workoutTypeSchema = z
  .enum(WORKOUT_TYPES)
  .describe('hold: timed holds such as planks. other: any other sport, such as a walk or a swim');

export const exerciseFilterSchema = nameSchema
  .optional()
  .describe('Such as "Bench press". For runs and rides, use type instead');

/** A row that is being edited may use an archived exercise, which `catalog` does not list. */
export function includeExercisesOf(
  items: { exerciseId: string | null }[],
  { exercises, getExercise }: ExerciseCatalog,
): ExerciseCatalog {
  const usedIds = items.flatMap(({ exerciseId }) => exerciseId ?? []);
  return { exercises: [...usedIds.map(getExercise), ...exercises], getExercise };
}

/** Nobody reviews an assistant's write, so a partial match is suggested and never assumed. */
export function resolveExerciseName(
  name: string,
  { exercises }: ExerciseCatalog,
  argumentName = 'exercise',
): Exercise {
  const singularName = name.replace(/s$/, '');
  const exercise =
    findExerciseByName(exercises, name) ?? findExerciseByName(exercises, singularName);
  if (exercise) return exercise;

  const matches = searchExercises(exercises, { query: name }).slice(0, MAX_SUGGESTION_COUNT);
  const advice =
    matches.length > 0
      ? `Use one of ${JSON.stringify(matches.map((match) => match.name))}`
      : 'Find its name with search_exercises';
  throw new ToolInputError(
    `${argumentName} ${JSON.stringify(name)} is not in the catalog. ${advice}, or add it with create_exercise.`,
  );
}
