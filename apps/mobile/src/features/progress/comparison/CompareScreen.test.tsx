import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

function buildRun(date: string, durationSec: number, title = 'Riverside 5K') {
  return buildWorkout({ type: 'run', title, date, durationSec, distanceM: 5000 });
}

function draftNight(date: string, unstagedMin: number) {
  return draftCreate('sleepNight', buildSleepNight({ date, unstagedMin }));
}

const firstRun = buildRun('2026-06-02', 1585);
const parkRun = buildRun('2026-06-05', 1510, 'Parkrun');
const latestRun = buildRun('2026-06-09', 1540);
const runDrafts = [firstRun, parkRun, latestRun].map((run) => draftCreate('workout', run));

async function openComparison(workout: Workout, drafts: ChangeDraft[] = []) {
  await renderApp({ drafts: [...runDrafts, ...drafts] });
  await openRoute('WorkoutDetail', { workoutId: workout.id });
  await pressButton('Compare');
}

test('compares with the previous session of the same title', async () => {
  await openComparison(latestRun);

  expect(screen.getByRole('heading', { name: '45 seconds faster' })).toBeOnTheScreen();
});

test('compares the first session with the next one', async () => {
  await openComparison(firstRun);

  expect(screen.getByRole('button', { name: 'Later session: Yesterday' })).toBeOnTheScreen();
});

test('replaces one of the sessions', async () => {
  await openComparison(latestRun);

  await pressButton(/^Earlier session/);
  await selectOption(/Parkrun/);

  expect(screen.getByRole('heading', { name: '30 seconds slower' })).toBeOnTheScreen();
});

test('states the difference between the nights before', async () => {
  await openComparison(latestRun, [draftNight('2026-06-02', 352), draftNight('2026-06-09', 468)]);

  expect(screen.getByText('You slept 1 h 56 min longer the night before.')).toBeOnTheScreen();
});

test('shows a missing night as not logged', async () => {
  await openComparison(latestRun, [draftNight('2026-06-09', 468)]);

  expect(screen.getByText('Not logged')).toBeOnTheScreen();
});

test('lists an exercise that only one session had', async () => {
  const benchWorkout = buildWorkout({ sets: [buildSet({ weightKg: 80, reps: 5 })] });
  const workoutWithoutSets = buildWorkout({ date: '2026-06-03' });

  await openComparison(benchWorkout, [
    draftCreate('workout', benchWorkout),
    draftCreate('workout', workoutWithoutSets),
  ]);

  expect(screen.getByText('80 × 5')).toBeOnTheScreen();
  expect(screen.getByText('Not done')).toBeOnTheScreen();
});

test('offers no comparison for the only workout of its type', async () => {
  await renderApp({ drafts: [draftCreate('workout', latestRun)] });

  await openRoute('WorkoutDetail', { workoutId: latestRun.id });

  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

test('says when a compared workout was deleted', async () => {
  await renderApp({ drafts: [draftCreate('workout', latestRun)] });

  await openRoute('Compare', { workoutIds: [firstRun.id, latestRun.id] });

  expect(screen.getByText('This workout was deleted')).toBeOnTheScreen();
});
