import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';

async function renderNewWorkoutSheet() {
  await renderApp();
  await pressButton('Add workout');
}

test('starts a starter routine at its first exercise', async () => {
  await renderNewWorkoutSheet();

  await pressButton(/Full body/);

  expect(await screen.findByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
});

test('offers a starter routine that was recently performed', async () => {
  const workout = buildWorkout({ title: 'Push', date: '2026-06-08' });
  await renderApp({ drafts: [draftCreate('workout', workout)] });

  await pressButton('Add workout');

  expect(screen.getByRole('button', { name: /^Push/ })).toBeOnTheScreen();
});

test('replaces the sheet with the form for a finished workout', async () => {
  await renderNewWorkoutSheet();

  await pressButton('Log a finished workout');

  expect(screen.getByRole('heading', { name: 'Log workout' })).toBeOnTheScreen();
  expect(screen.queryByText('Start a workout', { includeHiddenElements: true })).toBeNull();
});
