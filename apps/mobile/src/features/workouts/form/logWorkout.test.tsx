import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { doubleTapButton } from '@workout-meal-log/test/support/screens/doubleTapButton';
import { selectExercise } from '@workout-meal-log/test/support/screens/exercisePicker';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';

import { navigationRef } from '../../../navigation/RootStack';

async function renderWorkoutForm(options?: Parameters<typeof renderApp>[0]) {
  const { log } = await renderApp(options);
  await openRoute('LogWorkout');
  return log;
}

async function addExercise(name: string) {
  await pressButton(/Add sets/);
  await selectExercise(name);
  await pressButton('Add 1 exercise');
}

test('saves a workout that ends now', async () => {
  const log = await renderWorkoutForm();

  await selectOption('Other');
  await fillField('Activity', 'Jiu-jitsu');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { type: 'other', title: 'Jiu-jitsu', startedAt: '2026-06-10T09:15:00.000Z', durationSec: 2700 },
  ]);
});

test('stores a run that is typed in miles, minutes and seconds', async () => {
  const log = await renderWorkoutForm({ profile: { units: 'imperial' } });

  await selectOption('Run');
  await fillField('Minutes', '17');
  await fillField('Seconds', '40');
  await fillField('Distance', '2');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ durationSec: 1060, distanceM: 3218.688 }]);
});

test('backdates a workout', async () => {
  const log = await renderWorkoutForm();

  await pressButton('Date: Today');
  await pressButton('2026-06-08');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { date: '2026-06-08', startedAt: '2026-06-08T09:15:00.000Z' },
  ]);
});

test('refuses a workout without a duration', async () => {
  const log = await renderWorkoutForm();

  await fillField('Minutes', '');
  await pressButton('Save workout');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter how long the workout took');
  expect(readAllRows(log, 'workout')).toEqual([]);
});

test('completes the planned workout of the same day and type', async () => {
  const plan = buildPlannedWorkout({ date: '2026-06-10', type: 'strength' });
  const log = await renderWorkoutForm({ drafts: [draftCreate('plannedWorkout', plan)] });

  await pressButton('Save workout');

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
});

test('completes one of two plans on a double tap', async () => {
  const plans = [buildPlannedWorkout(), buildPlannedWorkout()];
  const log = await renderWorkoutForm({
    drafts: plans.map((plan) => draftCreate('plannedWorkout', plan)),
  });

  await doubleTapButton('Save workout');

  const completedPlans = readAllRows(log, 'plannedWorkout').filter(
    ({ status }) => status === 'done',
  );
  expect(completedPlans).toHaveLength(1);
});

test('saves a bodyweight set without a weight', async () => {
  const log = await renderWorkoutForm();
  await addExercise('Pull-up');

  await fillField('Pull-up set 1 reps', '12');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { sets: [{ exerciseId: 'pull-up', reps: 12, weightKg: null, done: true }] },
  ]);
});

test('prefills an added set from the set before it', async () => {
  await renderWorkoutForm();
  await addExercise('Bench press');
  await fillField('Bench press set 1 weight', '62,5');

  await pressButton('Add Bench press set');

  expect(screen.getByLabelText('Bench press set 2 weight')).toHaveDisplayValue('62.5');
});

test('replaces the form with the summary when the workout sets a record', async () => {
  const previousWorkout = buildLiftWorkout('2026-06-03', 80);
  await renderWorkoutForm({ drafts: [draftCreate('workout', previousWorkout)] });
  await addExercise('Bench press');

  await fillField('Bench press set 1 weight', '82.5');
  await fillField('Bench press set 1 reps', '5');
  await pressButton('Save workout');

  expect(navigationRef.getRootState()).toMatchObject({
    routes: [{ name: 'Tabs' }, { name: 'WorkoutSummary' }],
  });
});

test('asks before it discards typed input', async () => {
  await renderWorkoutForm();
  await fillField('Notes', 'Guard passing drills');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the input and shows a message when the write fails', async () => {
  const log = await renderWorkoutForm();
  await fillField('Activity', 'Jiu-jitsu');
  disableWrites(log);

  await pressButton('Save workout');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Activity')).toHaveDisplayValue('Jiu-jitsu');
});
