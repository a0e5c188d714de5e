import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';

function renderToday(plans: Partial<PlannedWorkout>[]) {
  const drafts = plans.map((plan) => draftCreate('plannedWorkout', buildPlannedWorkout(plan)));
  return renderApp({ drafts });
}

test('offers Resume while the planned workout is in progress', async () => {
  await renderToday([{ date: '2026-06-10' }]);

  await pressButton('Start');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('names the next open workout on a rest day', async () => {
  await renderToday([
    { title: 'Skipped run', date: '2026-06-11', status: 'skipped' },
    { title: 'Heavy squats', date: '2026-06-12' },
    { title: 'Long ride', date: '2026-06-13' },
  ]);

  expect(screen.getByRole('button', { name: /Next: Heavy squats/ })).toBeOnTheScreen();
});

test('shows a rest day when the workout of today is skipped', async () => {
  await renderToday([{ date: '2026-06-10', status: 'skipped' }]);

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
});

test('shows Nothing planned, not a rest day, in a week without plans', async () => {
  await renderToday([{ date: '2026-06-01', status: 'done' }]);

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('moves a workout that was missed yesterday to today', async () => {
  await renderToday([{ title: 'Easy run', date: '2026-06-09' }]);

  await pressButton(/Easy run/);
  await pressButton('Move to today');

  expect(screen.getByText('Planned today')).toBeOnTheScreen();
});

test('does not mention a workout that was skipped yesterday', async () => {
  await renderToday([{ title: 'Easy run', date: '2026-06-09', status: 'skipped' }]);

  expect(screen.queryByText('Easy run')).toBeNull();
});

test('lists a workout that was logged today', async () => {
  await renderApp({ drafts: [draftCreate('workout', buildWorkout({ title: 'Jiu-jitsu' }))] });

  expect(screen.getByRole('button', { name: /Jiu-jitsu/ })).toBeOnTheScreen();
});
