import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

async function openExercise(exerciseId: string, ...drafts: ChangeDraft[]) {
  await renderApp({ drafts });
  await openRoute('ExerciseDetail', { exerciseId });
}

async function openExerciseOfSet(set: SetLog) {
  await openExercise(set.exerciseId, draftCreate('workout', buildWorkout({ sets: [set] })));
}

test('shows the estimated one-rep max of a lift', async () => {
  await openExerciseOfSet(buildSet({ weightKg: 75, reps: 6 }));

  expect(screen.getByText('90.0 kg')).toBeOnTheScreen();
});

test('charts the reps of an unloaded exercise', async () => {
  await openExerciseOfSet(buildSet({ exerciseId: 'pull-up', weightKg: null, reps: 12 }));

  expect(screen.getByLabelText('Most reps by workout. Today: 12 reps')).toBeOnTheScreen();
});

test('charts the time of a hold', async () => {
  await openExerciseOfSet(
    buildSet({ exerciseId: 'plank', weightKg: null, reps: null, durationSec: 75 }),
  );

  expect(screen.getByLabelText('Longest time by workout. Today: 1:15')).toBeOnTheScreen();
});

test('charts an exercise that was last performed years ago', async () => {
  await openExercise('bench-press', draftCreate('workout', buildLiftWorkout('2021-03-04', 70)));

  expect(screen.getByLabelText('Best weight by workout. 4 Mar 2021: 70 kg')).toBeOnTheScreen();
});

test('explains an exercise without history', async () => {
  await openExercise('deadlift');

  expect(screen.getByText('No sets yet')).toBeOnTheScreen();
});

test('opens the editor of a custom exercise', async () => {
  const exercise = buildCustomExercise({ name: 'Landmine press' });
  await openExercise(exercise.id, draftCreate('customExercise', exercise));

  await pressButton('Edit exercise');

  expect(screen.getByLabelText('Exercise name')).toHaveDisplayValue('Landmine press');
});
