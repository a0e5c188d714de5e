import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from './exerciseCatalog';
import { type ExerciseFilters, findExerciseByName, searchExercises } from './exerciseSearch';

const { exercises } = createExerciseCatalog([buildCustomExercise({ name: 'Жим лёжа' })]);

function searchNames(filters: ExerciseFilters) {
  return searchExercises(exercises, filters).map(({ name }) => name);
}

test.each([
  ['squat', 'Back squat'],
  ['bench press', 'Bench press'],
  ['PULL UPS', 'Pull-up'],
  ['rdl', 'Romanian deadlift'],
  ["child's", 'Child’s pose'],
  ['press incl dumb', 'Incline dumbbell press'],
  ['жим', 'Жим лёжа'],
])('ranks the best match for "%s" first', (query, expectedName) => {
  expect(searchNames({ query })[0]).toBe(expectedName);
});

test('matches equipment that is not part of the name', () => {
  expect(searchNames({ query: 'kettlebell carry' })).toEqual(['Farmer’s carry']);
});

test('combines the muscle and equipment filters', () => {
  expect(searchNames({ muscle: 'chest', equipment: 'cable' })).toEqual(['Cable crossover']);
});

test('applies the query within the category', () => {
  expect(searchNames({ query: 'lunge', category: 'yoga' })).toEqual(['Low lunge']);
});

test('treats pattern characters as text', () => {
  expect(searchNames({ query: '[a-z]*' })).toEqual([]);
});

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ["Knee Raise (Captain's Chair)", 'captains-chair-knee-raise'],
])('resolves the exported name "%s"', (name, expectedId) => {
  expect(findExerciseByName(exercises, name)?.id).toBe(expectedId);
});

test('does not resolve a different lift with a similar name', () => {
  expect(findExerciseByName(exercises, 'Bench Press (Smith Machine)')).toBeUndefined();
});
