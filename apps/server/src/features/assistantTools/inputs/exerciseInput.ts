import {
  type Exercise,
  type ExerciseCatalog,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { createExerciseFinder, createExerciseSuggester } from '@workout-meal-log/domain/import';
import { MAIN_EXERCISE_IDS } from '@workout-meal-log/domain/plans';
import { WORKOUT_TYPES, type WorkoutType } from '@workout-meal-log/domain/workouts';
import { compact, union } from 'es-toolkit';
import { z } from 'zod';

import { ToolInputError } from '../../logTools';

const MAX_SUGGESTION_COUNT = 6;

// A finder indexes every alias, and one plan can name hundreds of exercises.
const findersByCatalog = new WeakMap<readonly Exercise[], (name: string) => Exercise | undefined>();

export const workoutTypeSchema = z
  .enum(WORKOUT_TYPES)
  .describe('hold: timed holds such as planks. other: any other sport, such as a walk or a swim');

export const trainingFilterShape = {
  type: z.enum(WORKOUT_TYPES).optional(),
  exercise: nameSchema.optional().describe('Such as "Bench press"'),
};

/** A row that is being edited may use an archived exercise, which `catalog` does not list. */
export function includeExercisesOf(
  items: { exerciseId: string | null }[],
  { exercises, getExercise }: ExerciseCatalog,
): ExerciseCatalog {
  const usedIds = items.flatMap(({ exerciseId }) => exerciseId ?? []);
  return { exercises: [...usedIds.map(getExercise), ...exercises], getExercise };
}

/** Matches any spelling of a name or an alias, as an import does. */
export function findExercise(name: string, { exercises }: ExerciseCatalog): Exercise | undefined {
  const find = findersByCatalog.get(exercises) ?? createExerciseFinder(exercises);
  findersByCatalog.set(exercises, find);
  return find(name);
}

export function listSimilarNames(name: string, { exercises }: ExerciseCatalog): string[] {
  const matches = union(
    createExerciseSuggester(exercises)(name),
    searchExercises(exercises, { query: name }),
  );
  return matches.slice(0, MAX_SUGGESTION_COUNT).map((match) => match.name);
}

/** Nobody reviews an assistant's write, so a partial match is suggested and never assumed. */
export function resolveExerciseName(
  name: string,
  catalog: ExerciseCatalog,
  argumentName = 'exercise',
): Exercise {
  const exercise = findExercise(name, catalog);
  if (exercise) return exercise;

  const similarNames = listSimilarNames(name, catalog);
  const sentences = [
    `${argumentName} ${JSON.stringify(name)} is not in the catalog.`,
    similarNames.length > 0 && `Similar: ${JSON.stringify(similarNames)}.`,
    'search_exercises lists the names, and create_exercise adds a new one.',
  ];
  throw new ToolInputError(compact(sentences).join(' '));
}

/** A logged run or ride has no sets, so the exercises Running and Cycling stand for their type. */
export function resolveTrainingFilter(
  { exercise: name, type }: { exercise?: string; type?: WorkoutType },
  catalog: ExerciseCatalog,
): { exercise?: Exercise; type?: WorkoutType } {
  if (name === undefined) return { type };
  const exercise = resolveExerciseName(name, catalog);
  const isWholeWorkout = MAIN_EXERCISE_IDS[exercise.category] === exercise.id;
  return isWholeWorkout ? { type: exercise.category } : { exercise, type };
}
