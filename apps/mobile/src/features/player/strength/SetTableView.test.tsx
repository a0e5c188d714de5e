import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import {
  fillField,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';

import type { Log } from '../../../database/Log';

const previousWorkoutDraft = draftCreate('workout', buildLiftWorkout('2026-06-08', 77.5));

async function logOnlySet(log: Log) {
  await pressButton('Complete set');
  await pressButton('Finish');
  return readAllRows(log, 'workout')[0]?.sets[0];
}

test('logs a planned set in two taps from Today', async () => {
  await renderPlayer();

  await pressButton('Complete set');

  expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
});

test('logs a further set in one tap during the rest', async () => {
  await renderPlayer();
  await pressButton('Complete set');

  await toggleCheckbox('Set 2 done');

  expect(screen.getByRole('checkbox', { name: 'Set 2 done' })).toBeChecked();
});

test('logs the first set of an empty workout in six actions', async () => {
  await renderApp();

  await pressButton('Add workout');
  await pressButton('Start an empty workout');
  await pressButton('Add exercise');
  await pressButton(/^Back squat/);
  await fillField('Set 1 weight', '60');
  await pressButton('Complete set');

  expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
});

test('shows the previous values beside a set', async () => {
  await renderPlayer({}, { drafts: [previousWorkoutDraft] });

  expect(screen.getByText('77.5 × 5')).toBeOnTheScreen();
});

test('opens the history of the exercise from its record', async () => {
  await renderPlayer({}, { drafts: [previousWorkoutDraft] });

  await pressButton(/show history/);

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('does not count a warm-up in the position of a working set', async () => {
  await renderPlayer();

  await pressButton('Set 1: Working set');
  await selectOption(/^Warm-up/);
  await pressButton('Complete set');

  expect(screen.getByText(/Set 1 of 2/)).toBeOnTheScreen();
});

test('marks a set as a new record when it is completed', async () => {
  await renderPlayer({}, { drafts: [previousWorkoutDraft] });

  await pressButton('Complete set');

  expect(screen.getByRole('checkbox', { name: 'Set 1 done, new record' })).toBeChecked();
});

test('announces a record on the last set of an exercise, whose row is no longer shown', async () => {
  await renderPlayer(
    { steps: [buildLiftStep(1), buildLiftStep(1, { exerciseId: 'pull-up' })] },
    { drafts: [previousWorkoutDraft] },
  );

  await pressButton('Complete set');

  expect(screen.getByText('Bench press record: 80 kg × 5 reps')).toBeOnTheScreen();
});

test('restarts the rest when the next set is completed during it', async () => {
  const { advanceClock } = await renderPlayer();
  await pressButton('Complete set');
  await advanceClock(60);

  await toggleCheckbox('Set 2 done');

  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

test('asks for the reps of a set that has none', async () => {
  await renderPlayer();
  await fillField('Set 1 reps', '');

  await pressButton('Complete set');

  expect(screen.getByText('Enter the reps of set 1')).toBeOnTheScreen();
});

test('logs the kind of a set', async () => {
  const { log } = await renderPlayer({ steps: [buildLiftStep(1)] });

  await pressButton('Set 1: Working set');
  await selectOption(/^To failure/);

  expect(await logOnlySet(log)).toMatchObject({ kind: 'failure' });
});

test('logs the RPE of a set', async () => {
  const { log } = await renderPlayer({ steps: [buildLiftStep(1)] });

  await toggleCheckbox('RPE');
  await pressButton('Set 1 RPE: Not rated');
  await selectOption('10 · No reps left');

  expect(await logOnlySet(log)).toMatchObject({ rpe: 10 });
});

test('logs the notes of an exercise', async () => {
  const { log } = await renderPlayer({ steps: [buildLiftStep(1)] });

  await pressButton('Edit exercise notes');
  await fillField('Exercise notes', 'Wide grip');
  await pressButton('Done');

  expect(await logOnlySet(log)).toMatchObject({ notes: 'Wide grip' });
});

test('shows the plates for the weight of the current set', async () => {
  await renderPlayer();

  await pressButton('Plate calculator');

  expect(screen.getByLabelText('Each side: 25, 5')).toBeOnTheScreen();
});

test('rests for the duration that was chosen for the exercise', async () => {
  await renderPlayer();
  await pressButton('Rest timer: 1:30');
  await selectOption('3:00');

  await pressButton('Complete set');

  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test('does not skip the rest on a double tap of Complete set', async () => {
  await renderPlayer();

  await pressButton('Complete set');
  await pressButton('Skip');

  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

test('shows a message when a set could not be saved', async () => {
  const { log } = await renderPlayer();
  disableWrites(log);

  await pressButton('Complete set');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
