import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildLiftStep } from '@workout-meal-log/test/builders/player';
import { pressButton, toggleCheckbox } from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';

import { readActiveWorkout } from '../store/activeWorkoutQueries';

async function openOverview() {
  const { log } = await renderPlayer({
    steps: [buildLiftStep(2), buildLiftStep(2, { exerciseId: 'deadlift' })],
  });
  await pressButton('Workout overview');
  return {
    readExerciseIds: () => readActiveWorkout(log.database)?.steps.map((step) => step.exerciseId),
  };
}

test('jumps to the exercise that is tapped', async () => {
  await openOverview();

  await pressButton(/^Deadlift/);

  expect(screen.getByRole('heading', { name: 'Deadlift' })).toBeOnTheScreen();
});

test('adds an exercise', async () => {
  const { readExerciseIds } = await openOverview();

  await pressButton('Add exercise');
  await toggleCheckbox(/^Back squat/);
  await pressButton('Add 1 exercise');

  expect(readExerciseIds()).toEqual(['bench-press', 'deadlift', 'back-squat']);
});

test('swaps an exercise for a similar one without a search', async () => {
  const { readExerciseIds } = await openOverview();

  await pressButton('Swap');
  await pressButton(/^Dumbbell bench press/);

  expect(readExerciseIds()).toEqual(['dumbbell-bench-press', 'deadlift']);
});

test('returns to the player after the current exercise is swapped', async () => {
  await openOverview();

  await pressButton('Swap');
  await pressButton(/^Dumbbell bench press/);

  expect(screen.getByRole('heading', { name: 'Dumbbell bench press' })).toBeOnTheScreen();
});

test('moves an exercise earlier', async () => {
  const { readExerciseIds } = await openOverview();

  await pressButton('Edit Deadlift');
  await pressButton('Earlier');

  expect(readExerciseIds()).toEqual(['deadlift', 'bench-press']);
});

test('removes an exercise', async () => {
  const { readExerciseIds } = await openOverview();

  await pressButton('Edit Deadlift');
  await pressButton('Remove');

  expect(readExerciseIds()).toEqual(['bench-press']);
});

test('asks before it removes an exercise with a completed set', async () => {
  await renderPlayer();
  await pressButton('Complete set');
  await pressButton('Workout overview');

  await pressButton('Remove');

  expect(screen.getByText('Its 1 completed set won’t be saved.')).toBeOnTheScreen();
});
