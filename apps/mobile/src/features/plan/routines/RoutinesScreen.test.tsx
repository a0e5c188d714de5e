import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import type { Routine } from '@workout-meal-log/domain/plans';
import { buildRoutine } from '@workout-meal-log/test/builders/plans';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function renderRoutines(routines: Routine[] = []) {
  const { log } = await renderApp({
    drafts: routines.map((routine) => draftCreate('routine', routine)),
  });
  await openRoute('Routines');
  return log;
}

test('creates a routine', async () => {
  const log = await renderRoutines();

  await pressButton('New routine');
  await fillField('Name', 'Garage day');
  await pressButton('Save routine');

  expect(readAllRows(log, 'routine')).toMatchObject([{ title: 'Garage day' }]);
});

test('saves an edited starter routine as a routine of the user', async () => {
  const log = await renderRoutines();
  await pressButton(/Easy 5K/);

  await pressButton('Edit routine');
  await fillField('Name', 'Park loop');
  await pressButton('Save routine');

  expect(readAllRows(log, 'routine')).toMatchObject([{ title: 'Park loop', type: 'run' }]);
});

test('lists a starter routine once after it is added to the routines of the user', async () => {
  await renderRoutines();
  await pressButton(/Easy 5K/);

  await pressButton('Options for Easy 5K');
  await pressButton('Add to your routines');
  await pressButton('Back');

  expect(screen.getAllByRole('button', { name: /Easy 5K/ })).toHaveLength(1);
});

test('plans a starter routine on a date', async () => {
  const log = await renderRoutines();
  await pressButton(/Morning flow/);

  await pressButton('Add to plan');
  await selectOption(/13 June/);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([
    { title: 'Morning flow', date: '2026-06-13' },
  ]);
});

test('deletes a routine', async () => {
  const log = await renderRoutines([buildRoutine()]);
  await pressButton(/Upper body/);

  await pressButton('Options for Upper body');
  await pressButton('Delete');

  expect(readAllRows(log, 'routine')).toEqual([]);
});
