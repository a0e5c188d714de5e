import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { SleepNight } from '@workout-meal-log/domain/sleep';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

import { readNight } from './sleepQueries';

function draftNight(overrides: Partial<SleepNight> = {}) {
  return draftCreate('sleepNight', buildSleepNight(overrides));
}

async function renderSleepScreen(drafts: ChangeDraft[]) {
  const { log } = await renderApp({ drafts });
  await openRoute('Sleep');
  return log;
}

test('offers a manual entry when no night is logged', async () => {
  await renderSleepScreen([]);

  expect(screen.getByRole('button', { name: 'Add last night' })).toBeOnTheScreen();
});

test('leaves missing nights out of the average', async () => {
  await renderSleepScreen([
    draftNight({ unstagedMin: 480 }),
    draftNight({ date: '2026-06-06', unstagedMin: 420 }),
  ]);

  expect(screen.getByText('7 h 30 min')).toBeOnTheScreen();
});

test('names the source of a recorded night', async () => {
  await renderSleepScreen([draftNight({ source: 'health', sourceName: 'Oura' })]);

  expect(screen.getByText('Recorded by Oura')).toBeOnTheScreen();
});

test('selects the same weekday in the previous week', async () => {
  await renderSleepScreen([draftNight()]);

  await pressButton('Previous week');

  expect(screen.getByText('Night before Wednesday 3 June')).toBeOnTheScreen();
});

test('adds a night on the picked date', async () => {
  const log = await renderSleepScreen([draftNight()]);
  await pressButton('Choose a night');
  await pressButton('2026-06-01');

  await pressButton('Add this night');
  await pressButton('Save');

  expect(readNight(log.database, '2026-06-01')).toMatchObject({ unstagedMin: 480 });
});

test('lists the workouts and meals around the night', async () => {
  await renderSleepScreen([
    draftNight(),
    draftCreate('workout', buildWorkout({ date: '2026-06-09', title: 'Lower body' })),
    draftCreate('foodEntry', buildFoodEntry({ description: 'Porridge' })),
  ]);

  expect(screen.getByRole('button', { name: /Lower body/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Porridge/ })).toBeOnTheScreen();
});
