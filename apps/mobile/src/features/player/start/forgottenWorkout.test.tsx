import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { buildRoutine } from '@workout-meal-log/test/builders/plans';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function startRoutine() {
  await pressButton('Add workout');
  await pressButton(/^Push/);
}

/** Completes one set of a routine on 10 June, and returns to Today a day later. */
async function renderForgottenWorkout() {
  const routine = buildRoutine({ title: 'Push', steps: [buildLiftStep(3)] });
  const { log, device } = await renderApp({ drafts: [draftCreate('routine', routine)] });
  await startRoutine();
  await pressButton('Complete set');
  await pressButton('Close');
  await act(async () => {
    device.setState({ clockOffsetMs: MS_PER_DAY });
    await jest.advanceTimersByTimeAsync(MS_PER_SECOND);
  });
  return log;
}

test('marks a forgotten workout on the resume bar', async () => {
  await renderForgottenWorkout();

  expect(screen.getByText(/^Not finished · /)).toBeOnTheScreen();
});

test('logs a forgotten workout on its own date when its routine is started again', async () => {
  const log = await renderForgottenWorkout();

  await startRoutine();
  await pressButton('Save it and start');

  expect(readAllRows(log, 'workout')).toMatchObject([{ title: 'Push', date: '2026-06-10' }]);
});

test('starts at the first set after a forgotten workout is saved', async () => {
  await renderForgottenWorkout();

  await startRoutine();
  await pressButton('Save it and start');

  expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).not.toBeChecked();
});
