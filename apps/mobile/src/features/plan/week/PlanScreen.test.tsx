import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout, buildRoutine } from '@workout-meal-log/test/builders/plans';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import {
  openTab,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import type { Log } from '../../../database/Log';

// Today is Wednesday 2026-06-10.

function draftPlan(overrides: Partial<PlannedWorkout>) {
  return draftCreate('plannedWorkout', buildPlannedWorkout(overrides));
}

function readOpenPlans(log: Log) {
  return readAllRows(log, 'plannedWorkout').filter(({ status }) => status === 'planned');
}

async function renderPlanScreen(drafts: ChangeDraft[] = []) {
  const app = await renderApp({ drafts });
  await openTab('Plan');
  return app;
}

test('says that an empty week has nothing planned', async () => {
  await renderPlanScreen();

  expect(screen.getByRole('heading', { name: 'Nothing planned yet' })).toBeOnTheScreen();
});

test.each<[PlannedWorkout['status'], string]>([
  ['planned', 'Missed'],
  ['skipped', 'Skipped'],
  ['discarded', 'Discarded'],
])('labels a past workout with the status %s as %s', async (status, expectedLabel) => {
  await renderPlanScreen([draftPlan({ date: '2026-06-08', status })]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('marks a logged workout that set a record', async () => {
  await renderPlanScreen([
    draftCreate('workout', buildLiftWorkout('2026-06-01', 80)),
    draftCreate('workout', buildLiftWorkout('2026-06-08', 85)),
  ]);

  expect(screen.getByText('Record')).toBeOnTheScreen();
});

test('shows the workouts of the next week', async () => {
  await renderPlanScreen([draftPlan({ title: 'Heavy squats', date: '2026-06-19' })]);

  await pressButton('Next week');

  expect(screen.getByRole('button', { name: /Heavy squats/ })).toBeOnTheScreen();
});

test('expands the day that is selected', async () => {
  await renderPlanScreen([draftPlan({ title: 'Heavy squats', date: '2026-06-12' })]);

  await selectOption(/12 June, 1 planned/);

  expect(screen.getByRole('heading', { name: 'Heavy squats' })).toBeOnTheScreen();
});

test('plans a routine on the selected day', async () => {
  const routine = buildRoutine();
  const { log } = await renderPlanScreen([draftCreate('routine', routine)]);
  await selectOption(/12 June/);

  await pressButton('Add to plan');
  await pressButton(/Upper body/);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([
    { date: '2026-06-12', routineId: routine.id, steps: routine.steps },
  ]);
});

test('skips past days when it repeats the week before', async () => {
  const { log } = await renderPlanScreen([
    draftPlan({ date: '2026-06-01', status: 'done' }),
    draftPlan({ date: '2026-06-05', status: 'done' }),
  ]);

  await pressButton('Repeat the week before');

  expect(readOpenPlans(log)).toMatchObject([{ date: '2026-06-12' }]);
});

test('skips a day with a logged workout when it repeats the week before', async () => {
  const { log } = await renderPlanScreen([
    draftPlan({ date: '2026-06-03', status: 'done' }),
    draftPlan({ date: '2026-06-05', status: 'done' }),
    draftCreate('workout', buildWorkout({ date: '2026-06-10' })),
  ]);

  await pressButton('Repeat the week before');

  expect(readOpenPlans(log)).toMatchObject([{ date: '2026-06-12' }]);
});

test('does not offer to repeat the week before in a week with plans', async () => {
  await renderPlanScreen([draftPlan({ date: '2026-06-05' }), draftPlan({ date: '2026-06-11' })]);

  expect(screen.queryByRole('button', { name: 'Repeat the week before' })).toBeNull();
});
