import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

test('trims the name', async () => {
  const { log } = await renderApp();
  await openRoute('CustomExercise');

  await fillField('Exercise name', ' Sled push ');
  await pressButton('Save exercise');

  expect(readAllRows(log, 'customExercise')).toMatchObject([{ name: 'Sled push' }]);
});

test('saves an exercise that is counted in distance', async () => {
  const { log } = await renderApp();
  await openRoute('CustomExercise', { initialName: 'Sled push' });

  await pressButton(/Counted in/);
  await selectOption('Distance');
  await pressButton('Save exercise');

  expect(readAllRows(log, 'customExercise')).toMatchObject([{ measure: 'distance' }]);
});

test.each([
  ['  ', 'Enter a name'],
  ['pull up', 'There is already an exercise with this name'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await renderApp();
  await openRoute('CustomExercise');

  await fillField('Exercise name', name);
  await pressButton('Save exercise');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('reuses the animation of a built-in exercise', async () => {
  const { log } = await renderApp();
  await openRoute('CustomExercise', { initialName: 'Box squat' });

  await pressButton(/Add an animation/);
  await fillField('Search exercises', 'back squat');
  await pressButton(/Back squat/);
  await pressButton('Save exercise');

  expect(readAllRows(log, 'customExercise')).toMatchObject([{ animationId: 'back-squat' }]);
});

test('keeps the name of a deleted exercise in a past workout', async () => {
  const exercise = buildCustomExercise({ name: 'Landmine press' });
  const workout = buildWorkout({ sets: [buildSet({ exerciseId: exercise.id })] });
  await renderApp({
    drafts: [draftCreate('customExercise', exercise), draftCreate('workout', workout)],
  });
  await openRoute('CustomExercise', { exerciseId: exercise.id });

  await pressButton('Delete');
  await openRoute('LogWorkout', { workoutId: workout.id });

  expect(screen.getByText('Landmine press')).toBeOnTheScreen();
});

test('removes a deleted exercise from the lookup', async () => {
  const exercise = buildCustomExercise({ name: 'Landmine press' });
  await renderApp({ drafts: [draftCreate('customExercise', exercise)] });
  await openRoute('CustomExercise', { exerciseId: exercise.id });

  await pressButton('Delete');
  await openRoute('ExerciseLookup');
  await fillField('Search exercises', 'Landmine press');

  expect(screen.getByText('No exercise found')).toBeOnTheScreen();
});
