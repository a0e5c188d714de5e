import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from './exerciseCatalog';

test('sorts a custom exercise among the built-in ones', () => {
  const { exercises } = createExerciseCatalog([buildCustomExercise({ name: 'aerobics' })]);

  expect(exercises.slice(0, 3).map(({ name }) => name)).toEqual([
    'Ab wheel rollout',
    'aerobics',
    'Air squat',
  ]);
});

test('does not list an archived exercise', () => {
  const { exercises } = createExerciseCatalog([buildCustomExercise({ isArchived: true })]);

  expect(exercises.filter(({ origin }) => origin === 'custom')).toEqual([]);
});

test('keeps the name of an archived exercise', () => {
  const exercise = buildCustomExercise({ name: 'Landmine press', isArchived: true });

  expect(createExerciseCatalog([exercise]).getExercise(exercise.id).name).toBe('Landmine press');
});

test('resolves an unknown id to an exercise without an animation', () => {
  expect(createExerciseCatalog([]).getExercise('sled-push')).toMatchObject({
    id: 'sled-push',
    name: 'Unknown exercise',
    animationId: null,
  });
});

test('gives a custom exercise the steps of the animation that it borrows', () => {
  const exercise = buildCustomExercise({ animationId: 'overhead-press' });

  const { steps } = createExerciseCatalog([exercise]).getExercise(exercise.id);

  expect(steps[1]).toBe('Press it straight overhead.');
});

test('ignores a borrowed animation that is not in the catalog', () => {
  const exercise = buildCustomExercise({ animationId: 'sled-push' });

  expect(createExerciseCatalog([exercise]).getExercise(exercise.id).animationId).toBeNull();
});
