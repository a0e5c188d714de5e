import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildRoutine } from '@workout-meal-log/test/builders/plans';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import {
  fillField,
  pressButton,
  pressSwitch,
  selectOption,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

test('keeps the screen awake', async () => {
  const { readOutput } = await renderPlayer();

  expect(readOutput().isScreenAwake).toBe(true);
});

test('releases the wake lock after the player is closed', async () => {
  const { readOutput } = await renderPlayer();

  await pressButton('Close');

  expect(readOutput().isScreenAwake).toBe(false);
});

test('keeps the completed sets after going back and reopening from the resume bar', async () => {
  await renderPlayer();
  await toggleCheckbox('Set 1 done');
  await toggleCheckbox('Set 2 done');

  await pressButton('Close');
  await pressButton('Return to Upper body');

  expect(screen.getAllByRole('checkbox', { name: /done/, checked: true })).toHaveLength(2);
});

test('replaces the workout in progress only after asking', async () => {
  await renderPlayer();
  await pressButton('Close');

  await pressButton('Add workout');
  await pressButton('Start a run');
  await pressButton('Discard it and start');

  expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
});

test('keeps the workout when Discard is answered with Keep going', async () => {
  await renderPlayer();
  await pressButton('Close');

  await pressButton('Discard Upper body');
  await pressButton('Keep going');

  expect(screen.getByRole('button', { name: 'Return to Upper body' })).toBeOnTheScreen();
});

test('offers to discard at Finish when no set is completed', async () => {
  await renderPlayer();

  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: 'Discard this workout?' })).toBeOnTheScreen();
});

test('counts the remaining sets at Finish', async () => {
  await renderPlayer();
  await pressButton('Complete set');

  await pressButton('Finish');

  expect(screen.getByText('2 remaining sets will be marked as skipped.')).toBeOnTheScreen();
});

test('offers to log a set that is still being typed at Finish', async () => {
  const { log } = await renderPlayer();
  await pressButton('Complete set');
  await fillField('Set 2 weight', '82,');

  await pressButton('Finish');
  await pressSwitch('Count 1 edited set as done');
  await pressButton('Finish and save');

  expect(readAllRows(log, 'workout')[0]?.sets).toMatchObject([
    { done: true },
    { done: true, weightKg: 82 },
    { done: false },
  ]);
});

test('says at Finish that 10 idle hours after the last set are not counted', async () => {
  const { advanceClock } = await renderPlayer();
  await pressButton('Complete set');
  await advanceClock(36_000);

  await pressButton('Finish');

  expect(screen.getByText(/The 10 h since your last set won’t be counted/)).toBeOnTheScreen();
});

describe('Finish after a heavier set with fewer reps than the routine has', () => {
  async function openFinishSheet() {
    const routine = buildRoutine({ steps: [buildLiftStep(1)] });
    const { log } = await renderPlayer(
      { routineId: routine.id, steps: routine.steps },
      { drafts: [draftCreate('routine', routine)] },
    );
    await fillField('Set 1 weight', '85');
    await fillField('Set 1 reps', '3');
    await pressButton('Complete set');
    await pressButton('Finish');
    return { readRoutineSets: () => readAllRows(log, 'routine')[0]?.steps[0]?.sets };
  }

  test('saves only the weight to the routine by default', async () => {
    const { readRoutineSets } = await openFinishSheet();

    await pressButton('Finish and save');

    expect(readRoutineSets()).toMatchObject([{ weightKg: 85, reps: 5 }]);
  });

  test('also saves the reps when Everything is chosen', async () => {
    const { readRoutineSets } = await openFinishSheet();

    await selectOption('Everything');
    await pressButton('Finish and save');

    expect(readRoutineSets()).toMatchObject([{ weightKg: 85, reps: 3 }]);
  });
});

test('does not title the summary as a record for the first value of an exercise', async () => {
  await renderPlayer();
  await pressButton('Complete set');

  await pressButton('Finish');
  await pressButton('Finish and save');

  expect(screen.getByRole('heading', { name: 'Workout saved' })).toBeOnTheScreen();
});

test('lists the longest strength workout without titling the summary as a record', async () => {
  const shortWorkout = buildWorkout({ date: '2026-06-08', durationSec: 600 });
  const { advanceClock } = await renderPlayer(
    { steps: [buildLiftStep(1)] },
    { drafts: [draftCreate('workout', shortWorkout)] },
  );
  await advanceClock(900);
  await pressButton('Complete set');

  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: 'Workout saved' })).toBeOnTheScreen();
  expect(screen.getByText('Longest strength workout')).toBeOnTheScreen();
});
