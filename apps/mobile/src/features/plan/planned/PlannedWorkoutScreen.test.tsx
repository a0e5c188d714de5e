import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout, buildStep } from '@workout-meal-log/test/builders/plans';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';

async function renderPlannedWorkout(overrides: Partial<PlannedWorkout> = {}) {
  const plan = buildPlannedWorkout(overrides);
  const { log } = await renderApp({ drafts: [draftCreate('plannedWorkout', plan)] });
  await openRoute('PlannedWorkout', { plannedId: plan.id });
  return { log, plan };
}

async function pressMenuItem(name: string) {
  await pressButton('Options for Upper body');
  await pressButton(name);
}

test('labels linked steps as a superset', async () => {
  const steps = [buildStep({ isLinkedToNext: true }), buildStep({ exerciseId: 'barbell-row' })];

  await renderPlannedWorkout({ steps });

  expect(screen.getByText('Superset')).toBeOnTheScreen();
});

test('names the assistant as the author', async () => {
  await renderPlannedWorkout({ createdBy: 'assistant' });

  expect(screen.getByText('Assistant')).toBeOnTheScreen();
});

test('moves the workout to another day', async () => {
  const { log } = await renderPlannedWorkout();

  await pressMenuItem('Move to another day');
  await selectOption(/16 June/);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ date: '2026-06-16' }]);
});

test('skips the workout', async () => {
  const { log } = await renderPlannedWorkout();

  await pressMenuItem('Skip');

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'skipped' }]);
});

test('reopens a discarded workout', async () => {
  const { log } = await renderPlannedWorkout({ status: 'discarded' });

  await pressMenuItem('Put back on plan');

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'planned' }]);
});

test('saves the workout as a routine', async () => {
  const { log, plan } = await renderPlannedWorkout();

  await pressMenuItem('Save as routine');

  expect(readAllRows(log, 'routine')).toMatchObject([{ title: 'Upper body', steps: plan.steps }]);
});

test('deletes the workout', async () => {
  const { log } = await renderPlannedWorkout();

  await pressMenuItem('Delete');

  expect(readAllRows(log, 'plannedWorkout')).toEqual([]);
});

test('restores a deleted workout from the toast', async () => {
  const { log, plan } = await renderPlannedWorkout();
  await pressMenuItem('Delete');

  await pressButton('Undo');

  expect(readAllRows(log, 'plannedWorkout')).toEqual([plan]);
});

test('shows a message when the write fails', async () => {
  const { log } = await renderPlannedWorkout();
  disableWrites(log);

  await pressMenuItem('Skip');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});
