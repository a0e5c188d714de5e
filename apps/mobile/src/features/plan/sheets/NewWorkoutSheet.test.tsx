import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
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

test('replaces the sheet with the form for a finished workout', async () => {
  await renderNewWorkoutSheet();

  await pressButton('Log a finished workout');

  expect(screen.getByRole('heading', { name: 'Log workout' })).toBeOnTheScreen();
  expect(screen.queryByText('Start a workout', { includeHiddenElements: true })).toBeNull();
});
