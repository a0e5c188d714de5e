import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { expect } from 'vitest';

test('gives the record to the earlier of two tied workouts', async ({ callTool, log }) => {
  await log.addRows('workout', [
    buildLiftWorkout('2026-06-01', 80),
    buildLiftWorkout('2026-06-03', 100),
    buildLiftWorkout('2026-06-05', 100.005),
  ]);

  const { records } = await callTool('get_records', { exercise: 'Bench press' });

  expect(records).toMatchObject([{ record: 'heaviest', weight: '100 kg', date: '2026-06-03' }]);
});

test('returns to the previous record when its workout is deleted', async ({ callTool, log }) => {
  const recordWorkout = buildLiftWorkout('2026-06-03', 100);
  await log.addRows('workout', [buildLiftWorkout('2026-06-01', 80), recordWorkout]);
  await callTool('delete_entries', { ids: [recordWorkout.id] });

  const { records } = await callTool('get_records', { exercise: 'Bench press' });

  expect(records).toMatchObject([{ weight: '80 kg' }]);
});

test('takes the fastest kilometre from a route that arrives later', async ({ callTool, log }) => {
  const run = buildWorkout({ type: 'run', distanceM: 2000, durationSec: 600 });
  await log.addRows('workout', [run]);
  await log.addRows('workoutSamples', [
    buildWorkoutSamples({ id: run.id, route: buildRoute([330, 270]) }),
  ]);

  const { records } = await callTool('get_records', { type: 'run' });

  expect(records).toContainEqual(expect.objectContaining({ distance: '1 km', durationSec: 270 }));
});

test('counts the sets of a custom exercise that arrives later', async ({ callTool, log }) => {
  const exercise = buildCustomExercise({ name: 'Atlas stone' });
  await log.addRows('workout', [buildLiftWorkout('2026-06-01', 60, exercise.id)]);
  await log.addRows('customExercise', [exercise]);

  const { records } = await callTool('get_records', { exercise: 'Atlas stone' });

  expect(records).toMatchObject([{ weight: '60 kg' }]);
});
