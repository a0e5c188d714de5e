import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import {
  openTab,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';

const run = buildWorkout({ type: 'run', title: 'Riverside', distanceM: 5000, durationSec: 1540 });
const drafts = [
  draftCreate('workout', buildLiftWorkout('2026-06-08', 80)),
  draftCreate('workout', run),
];

test('shows the empty state without workouts', async () => {
  await renderApp();

  await openTab('Progress');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

test('counts the done sessions of this week against the planned ones', async () => {
  const planDraft = draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-12' }));
  await renderApp({ drafts: [...drafts, planDraft] });

  await openTab('Progress');

  expect(screen.getByText('2 of 3 sessions')).toBeOnTheScreen();
});

test('opens with the weekly distance when most workouts are runs', async () => {
  const longRun = buildWorkout({ type: 'run', date: '2026-06-08', distanceM: 12_300 });
  await renderApp({ drafts: [...drafts, draftCreate('workout', longRun)] });

  await openTab('Progress');

  expect(screen.getByLabelText(/Running this week: 17.3\skm/)).toBeOnTheScreen();
});

test('leaves runs out of the weekly distance of rides', async () => {
  const ride = buildWorkout({ type: 'ride', distanceM: 30_000 });
  await renderApp({ drafts: [...drafts, draftCreate('workout', ride)] });
  await openTab('Progress');

  await selectOption('Cycling');

  expect(screen.getByLabelText(/Cycling this week: 30.0\skm/)).toBeOnTheScreen();
});

test('filters the history by type', async () => {
  await renderApp({ drafts });
  await openTab('Progress');

  await pressButton('Workout type: All types');
  await selectOption('Run');

  expect(screen.getByText('Riverside')).toBeOnTheScreen();
  expect(screen.queryByText('Upper body')).toBeNull();
});

test('lists the fastest mile among all records', async () => {
  await renderApp({ drafts });
  await openTab('Progress');

  await pressButton('See all records');

  expect(screen.getByRole('button', { name: /1 mile run/ })).toHaveTextContent(/8:16/);
});
