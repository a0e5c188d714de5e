import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import {
  buildSet,
  buildWorkout,
  buildWorkoutSamples,
} from '@workout-meal-log/test/builders/workouts';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';

const run = buildWorkout({ type: 'run', distanceM: 2000, durationSec: 610 });
const samples = buildWorkoutSamples({
  id: run.id,
  route: buildRoute([320, 290]),
  heartRates: [
    { offsetSec: 0, bpm: 140 },
    { offsetSec: 600, bpm: 170 },
  ],
});
const samplesDraft = draftCreate('workoutSamples', samples);
const earlierLiftDraft = draftCreate('workout', buildLiftWorkout('2026-06-01', 80));

async function openWorkout(workout: Workout, ...otherDrafts: ChangeDraft[]) {
  const app = await renderApp({ drafts: [draftCreate('workout', workout), ...otherDrafts] });
  await openRoute('WorkoutDetail', { workoutId: workout.id });
  return app;
}

async function deleteWorkout() {
  await pressButton('Workout options');
  await pressButton('Delete workout');
}

test('marks the set that beat the record', async () => {
  await openWorkout(buildLiftWorkout('2026-06-08', 82.5), earlierLiftDraft);

  expect(screen.getByLabelText('Set 1, 82.5 kg × 5 reps, record')).toBeOnTheScreen();
});

test('unmarks a set that is edited to below the record', async () => {
  await openWorkout(buildLiftWorkout('2026-06-08', 82.5), earlierLiftDraft);

  await pressButton('Workout options');
  await pressButton('Edit workout');
  await fillField('Bench press set 1 weight', '72.5');
  await pressButton('Save workout');

  expect(await screen.findByLabelText('Set 1, 72.5 kg × 5 reps')).toBeOnTheScreen();
});

test('highlights the fastest split', async () => {
  await openWorkout(run, samplesDraft);

  expect(screen.getByLabelText('Split 2: 4:50, fastest')).toBeOnTheScreen();
});

test('does not count a final sprint as the fastest split', async () => {
  const lastPoint = { offsetSec: 630, distanceM: 2100, latitude: 52.5, longitude: 13.4 };
  const route = [...samples.route, lastPoint];

  await openWorkout(run, draftCreate('workoutSamples', { ...samples, route }));

  expect(screen.getByLabelText('Split 2: 4:50, fastest')).toBeOnTheScreen();
});

test('shows the pace of an interval', async () => {
  const interval = { exerciseId: 'running', distanceM: 400, durationSec: 96 };

  await openWorkout({ ...run, sets: [buildSet({ ...interval, reps: null, weightKg: null })] });

  expect(screen.getByText('4:00 /km')).toBeOnTheScreen();
});

test('states the average and maximum heart rate', async () => {
  await openWorkout(run, samplesDraft);

  expect(screen.getByText('Average 155 · max 170 bpm')).toBeOnTheScreen();
});

test('shows no map for a run without a route', async () => {
  await openWorkout(run);

  expect(screen.queryByRole('button', { name: 'Open route map' })).toBeNull();
});

test('shows the speed of a ride', async () => {
  await openWorkout(buildWorkout({ type: 'ride', distanceM: 13_200, durationSec: 1800 }));

  expect(screen.getByLabelText('Speed, 26.4 km/h')).toBeOnTheScreen();
});

test('deletes the workout', async () => {
  const { log } = await openWorkout(run);

  await deleteWorkout();

  expect(readAllRows(log, 'workout')).toEqual([]);
});

test('restores the route of a deleted workout from the toast', async () => {
  const { log } = await openWorkout(run, samplesDraft);

  await deleteWorkout();
  await pressButton('Undo');

  expect(readAllRows(log, 'workoutSamples')).toEqual([samples]);
});

test('keeps the options open with a message when the deletion fails', async () => {
  const { log } = await openWorkout(run);
  disableWrites(log);

  await deleteWorkout();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('button', { name: 'Delete workout' })).toBeOnTheScreen();
});

test('shows a message when the workout no longer exists', async () => {
  await renderApp();

  await openRoute('WorkoutDetail', { workoutId: run.id });

  expect(screen.getByText('This workout was deleted')).toBeOnTheScreen();
});
