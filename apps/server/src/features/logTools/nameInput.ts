// A model names an exercise or a workout in the user's words, never by id.
import {
  type Exercise,
  normalizeExerciseName,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import type { Workout } from '@workout-meal-log/domain/workouts';

const GENERIC_WORDS = ['', 'my', 'the', 'day', 'session', 'training', 'workout'];
const SYNONYMS = new Map([
  ['leg', 'lower'],
  ['bike', 'ride'],
  ['cycling', 'ride'],
  ['jog', 'run'],
  ['running', 'run'],
  ['gym', 'strength'],
  ['lifting', 'strength'],
]);

export const optionalNameSchema = nameSchema.nullable().default(null);
export const workoutNameSchema = optionalNameSchema.describe('Its title or type');

export function findClosestExercise(
  exercises: readonly Exercise[],
  name: string,
): Exercise | undefined {
  // An empty query would match everything.
  if (normalizeExerciseName(name) === '') return undefined;
  return searchExercises(exercises, { query: name })[0];
}

export function requireExercise(exercises: readonly Exercise[], name: string): Exercise {
  const exercise = findClosestExercise(exercises, name);
  if (exercise) return exercise;
  throw new UnfulfillableRequestError(
    `I couldn’t find “${name}” among your exercises. Try another name, or add it as a custom exercise.`,
  );
}

/** Returns the words of `name` that can identify a workout, in the singular. */
export function listNameTerms(name: string | null): string[] {
  const words = normalizeExerciseName(name ?? '').split(' ');
  return words
    .map((word) => word.replace(/(..)s$/, '$1'))
    .filter((term) => !GENERIC_WORDS.includes(term));
}

/** Keeps the workouts whose title or type has every term of `name`; all of them for `null`. */
export function filterByName<Item extends Pick<Workout, 'title' | 'type'>>(
  workouts: Item[],
  name: string | null,
): Item[] {
  const terms = listNameTerms(name);
  return workouts.filter(({ title, type }) => {
    const words = normalizeExerciseName(`${title} ${type}`).split(' ');
    return terms.every((term) =>
      words.some((word) => word.startsWith(term) || word === SYNONYMS.get(term)),
    );
  });
}
