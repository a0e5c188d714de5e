import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { selectExercise } from '@workout-meal-log/test/support/screens/exercisePicker';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function renderPicker(options?: Parameters<typeof renderApp>[0]) {
  const { log } = await renderApp(options);
  await openRoute('LogWorkout');
  await pressButton(/Add sets/);
  return log;
}

test('adds exercises from several searches in the order of selection', async () => {
  const log = await renderPicker();

  await selectExercise('Plank');
  await selectExercise('Deadlift');
  await pressButton('Add 2 exercises');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { sets: [{ exerciseId: 'plank' }, { exerciseId: 'deadlift' }] },
  ]);
});

test('lists a recently performed exercise first', async () => {
  const workout = buildWorkout({ sets: [buildSet({ exerciseId: 'pull-up' })] });

  await renderPicker({ drafts: [draftCreate('workout', workout)] });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Pull-up');
});

test('filters by muscle and equipment', async () => {
  await renderPicker();

  await pressButton('Muscle: Any');
  await selectOption('Chest');
  await pressButton('Equipment: Any');
  await selectOption('Cable');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Cable crossover');
});

test('selects an exercise that is created from a search without results', async () => {
  await renderPicker();
  await fillField('Search exercises', 'sled push');

  await pressButton('Create your own');
  await pressButton('Save exercise');

  expect(await screen.findByRole('checkbox', { name: 'Sled push' })).toBeChecked();
});

test('asks before it discards a new exercise', async () => {
  await renderPicker();
  await pressButton('New exercise');
  await fillField('Exercise name', 'Sled push');

  await pressButton('Back');

  expect(screen.getByRole('alert')).toHaveTextContent('Discard this exercise?');
});
