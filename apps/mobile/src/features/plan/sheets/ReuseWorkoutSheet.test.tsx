import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function renderReuseSheet() {
  const workout = buildWorkout({ date: '2026-05-04', source: 'import', sets: [buildSet()] });
  const app = await renderApp({ drafts: [draftCreate('workout', workout)] });
  await openRoute('ReuseWorkout', { workoutId: workout.id });
  return app;
}

test('saves an imported workout as a routine', async () => {
  const { log } = await renderReuseSheet();

  await pressButton(/Save as routine/);

  expect(readAllRows(log, 'routine')).toMatchObject([
    {
      title: 'Upper body',
      steps: [{ exerciseId: 'bench-press', sets: [{ reps: 5, weightKg: 80 }] }],
    },
  ]);
});

test('plans the workout on another day', async () => {
  const { log } = await renderReuseSheet();

  await pressButton(/Plan again/);
  await selectOption(/12 June/);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([
    { title: 'Upper body', date: '2026-06-12' },
  ]);
});

test('repeats the workout in the player', async () => {
  await renderReuseSheet();

  await pressButton(/Repeat now/);

  expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
});
