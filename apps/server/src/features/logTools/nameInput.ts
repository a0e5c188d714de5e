// A model names an exercise or a workout in the user's words, never by id.
import {
  type Exercise,
  normalizeExerciseName,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { UnfulfillableRequestError } from '@workout-meal-log/domain/planner';
import type { Workout } from '@workout-meal-log/domain/workouts';

export const optionalNameSchema = nameSchema.nullable().default(null);
export const workoutNameSchema = optionalNameSchema.describe('Its title or type');

export function findExercise(exercises: readonly Exercise[], name: string): Exercise | undefined {
  // An empty query would match everything.
  if (normalizeExerciseName(name) === '') return undefined;
  return searchExercises(exercises, { query: name })[0];
}

export function requireExercise(exercises: readonly Exercise[], name: string): Exercise {
  const exercise = findExercise(exercises, name);
  if (exercise) return exercise;
  throw new UnfulfillableRequestError(
    `I couldn’t find “${name}” among your exercises. Try another name, or add it as a custom exercise.`,
  );
}

/** Keeps the workouts whose title or type has every word of `name`; all of them for `null`. */
export function filterByName<Item extends Pick<Workout, 'title' | 'type'>>(
  workouts: Item[],
  name: string | null,
): Item[] {
  const words = normalizeExerciseName(name ?? '').split(' ');
  return workouts.filter(({ title, type }) => {
    const text = normalizeExerciseName(`${title} ${type}`);
    return words.every((word) => text.includes(word));
  });
}
