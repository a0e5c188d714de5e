import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { exerciseIdSchema } from '../workouts';
import { BUILT_IN_EXERCISES } from './builtInExercises';
import { normalizeExerciseName } from './exerciseSearch';

function findDuplicates(values: string[]) {
  return Object.entries(countBy(values, (value) => value)).filter(([, count]) => count > 1);
}

test('has at least 150 exercises', () => {
  expect(BUILT_IN_EXERCISES.length).toBeGreaterThanOrEqual(150);
});

test('has at least 20 yoga poses and stretches', () => {
  const poses = BUILT_IN_EXERCISES.filter(({ category }) => category === 'yoga');

  expect(poses.length).toBeGreaterThanOrEqual(20);
});

test('uses each id once', () => {
  expect(findDuplicates(BUILT_IN_EXERCISES.map(({ id }) => id))).toEqual([]);
});

test('uses only ids that a set can store', () => {
  expect(BUILT_IN_EXERCISES.filter(({ id }) => !exerciseIdSchema.safeParse(id).success)).toEqual(
    [],
  );
});

test('gives each name and alias to one exercise only', () => {
  const names = BUILT_IN_EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases]);

  expect(findDuplicates(names.map(normalizeExerciseName))).toEqual([]);
});

test('gives every exercise a primary muscle', () => {
  expect(BUILT_IN_EXERCISES.filter(({ primaryMuscles }) => primaryMuscles.length === 0)).toEqual(
    [],
  );
});

test('keeps every step within 50 characters', () => {
  const steps = BUILT_IN_EXERCISES.flatMap((exercise) => exercise.steps);

  expect(steps.filter((step) => step.length > 50)).toEqual([]);
});
