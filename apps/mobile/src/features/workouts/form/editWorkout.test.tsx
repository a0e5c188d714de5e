import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { Workout } from '@workout-meal-log/domain/workouts';
import {
  buildSet,
  buildWorkout,
  buildWorkoutSamples,
} from '@workout-meal-log/test/builders/workouts';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { pullProfileEdit } from '@workout-meal-log/test/support/screens/pullDrafts';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function renderWorkoutEditor(workout: Workout, otherDrafts: ChangeDraft[] = []) {
  const { log } = await renderApp({ drafts: [draftCreate('workout', workout), ...otherDrafts] });
  await openRoute('LogWorkout', { workoutId: workout.id });
  return log;
}

test('keeps the start of a winter workout whose note is edited in summer', async () => {
  const start = { date: '2026-01-15', startedAt: '2026-01-14T23:20:00.000Z' };
  const log = await renderWorkoutEditor(buildWorkout(start));

  await fillField('Notes', 'Late session');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ ...start, notes: 'Late session' }]);
});

test('moves the start by five minutes after travel', async () => {
  const workout = buildWorkout({ date: '2026-06-10', startedAt: '2026-06-10T06:00:00.000Z' });
  const { log } = await renderApp({
    timeZone: 'America/Los_Angeles',
    drafts: [draftCreate('workout', workout)],
  });
  await openRoute('LogWorkout', { workoutId: workout.id });

  await pressButton(/^Start time/);
  await fillField('Time of day', '23:05');
  await pressButton('Done');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { date: '2026-06-10', startedAt: '2026-06-10T06:05:00.000Z' },
  ]);
});

test('changes only the edited value of an imported superset', async () => {
  const untouchedSets = [
    buildSet({ weightKg: 102.05828325, rpe: 6.5, notes: 'Paused' }),
    buildSet({ exerciseId: 'pull-up', weightKg: null, done: false }),
  ];
  const workout = buildWorkout({
    source: 'import',
    startedAt: '2026-06-10T06:00:41.000Z',
    durationSec: 2781,
    distanceM: 1234.5,
    kcal: 310,
    sets: [...untouchedSets, buildSet({ reps: 5 })],
  });
  const log = await renderWorkoutEditor(workout);

  await fillField('Bench press set 2 reps', '6');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toEqual([
    { ...workout, sets: [...untouchedSets, buildSet({ reps: 6 })] },
  ]);
});

test.each(['72,', '72,0'])('keeps the partial weight "%s" as typed', async (text) => {
  await renderWorkoutEditor(buildWorkout({ sets: [buildSet()] }));

  await fillField('Bench press set 1 weight', text);

  expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue(text);
});

test('refuses a weight above the range and names the range', async () => {
  await renderWorkoutEditor(buildWorkout({ sets: [buildSet({ weightKg: 180 })] }));

  await fillField('Bench press set 1 weight', '1800');

  expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue('180');
  expect(screen.getByText('Enter a number from 0 to 1500')).toBeOnTheScreen();
});

test('keeps the distance when a units change is pulled', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ type: 'run', distanceM: 5000 }));

  await pullProfileEdit(log, { units: 'imperial' });
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ distanceM: 5000 }]);
});

test('keeps the unit label when a units change is pulled', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ type: 'run', distanceM: 5000 }));

  await pullProfileEdit(log, { units: 'imperial' });

  expect(screen.getByText('km')).toBeOnTheScreen();
});

test('marks a set as a warm-up', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ sets: [buildSet()] }));

  await pressButton('Bench press set 1: Working set');
  await selectOption(/Warm-up/);
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ sets: [{ kind: 'warmUp' }] }]);
});

test('rates the effort of a set', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ sets: [buildSet()] }));

  await pressButton('Bench press set 1 RPE: Not rated');
  await selectOption('8.5 · 1 or 2 reps left');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ sets: [{ rpe: 8.5 }] }]);
});

test('removes one of two equal sets', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ sets: [buildSet(), buildSet()] }));

  await pressButton('Bench press set 1: Working set');
  await pressButton('Remove set');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ sets: [buildSet()] }]);
});

test('keeps the sets of a swapped exercise', async () => {
  const log = await renderWorkoutEditor(buildWorkout({ sets: [buildSet({ weightKg: 80 })] }));

  await pressButton('Swap Bench press');
  await fillField('Search exercises', 'front squat');
  await pressButton(/Front squat/);
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([
    { sets: [{ exerciseId: 'front-squat', weightKg: 80 }] },
  ]);
});

test('removes an exercise with all of its sets', async () => {
  const sets = [buildSet(), buildSet({ exerciseId: 'dip' }), buildSet()];
  const log = await renderWorkoutEditor(buildWorkout({ sets }));

  await pressButton('Remove Bench press');
  await pressButton('Remove exercise');
  await pressButton('Save workout');

  expect(readAllRows(log, 'workout')).toMatchObject([{ sets: [{ exerciseId: 'dip' }] }]);
});

test('deletes a workout together with its samples', async () => {
  const workout = buildWorkout();
  const samples = buildWorkoutSamples({
    id: workout.id,
    heartRates: [{ offsetSec: 0, bpm: 120 }],
  });
  const log = await renderWorkoutEditor(workout, [draftCreate('workoutSamples', samples)]);

  await pressButton('Delete');

  expect(readAllRows(log, 'workout')).toEqual([]);
  expect(readAllRows(log, 'workoutSamples')).toEqual([]);
});
