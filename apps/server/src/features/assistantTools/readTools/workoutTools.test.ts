import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import {
  buildSet,
  buildWorkout,
  buildWorkoutSamples,
} from '@workout-meal-log/test/builders/workouts';
import { readAllPages } from '@workout-meal-log/test/support/assistant/callTool';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { orderBy, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

const run = buildWorkout({ type: 'run', title: 'Run', distanceM: 2000, durationSec: 630 });

describe('list_workouts', () => {
  test('returns only the sets of the named exercise', async ({ callTool, log }) => {
    const sets = [buildSet(), buildSet(), buildSet({ exerciseId: 'deadlift' })];
    await log.addRows('workout', [
      buildWorkout({ sets }),
      buildLiftWorkout('2026-06-09', 120, 'deadlift'),
    ]);

    const { workouts } = await callTool('list_workouts', { exercise: 'bench press' });

    expect(workouts).toMatchObject([
      { exercises: [{ exercise: 'Bench press', sets: [{ count: 2, reps: 5, weight: '80 kg' }] }] },
    ]);
  });

  test('filters by type', async ({ callTool, log }) => {
    await log.addRows('workout', [run, buildWorkout()]);

    expect(await callTool('list_workouts', { type: 'run' })).toMatchObject({
      workouts: [{ id: run.id, distance: '2 km', pace: '5:15/km' }],
    });
  });

  test('finds runs by the exercise Running', async ({ callTool, log }) => {
    await log.addRows('workout', [run, buildWorkout()]);

    const { workouts } = await callTool('list_workouts', { exercise: 'Running' });

    expect(workouts).toMatchObject([{ id: run.id }]);
  });

  test('totals every match of a range, beyond the page', async ({ callTool, log }) => {
    await log.addRows('workout', [run, buildWorkout({ durationSec: 370, distanceM: 500 })]);

    const { totals } = await callTool('list_workouts', { firstDate: '2026-01-01', limit: 1 });

    expect(totals).toEqual({ workoutCount: 2, durationSec: 1000, distance: '2.5 km' });
  });

  test('treats a wildcard in the title as text', async ({ callTool, log }) => {
    await log.addRows('workout', [run, buildWorkout({ title: '90% day' })]);

    const { workouts } = await callTool('list_workouts', { title: '%' });

    expect(workouts).toMatchObject([{ title: '90% day' }]);
  });

  test('pages through workouts that start at the same instant', async ({ client, log }) => {
    const rows = range(5).map(() => buildWorkout());
    await log.addRows('workout', rows);

    const pages = await readAllPages(client, 'list_workouts', { limit: 2 });

    const expectedViews = orderBy(rows, ['id'], ['desc']).map(({ id }) => ({ id }));
    expect(pages.flatMap(({ workouts }) => workouts)).toMatchObject(expectedViews);
  });
});

describe('get_workout', () => {
  test('returns the splits of a route', async ({ callTool, log }) => {
    await log.addRows('workout', [run]);
    await log.addRows('workoutSamples', [
      buildWorkoutSamples({ id: run.id, route: buildRoute([330, 300]) }),
    ]);

    const { splits } = await callTool('get_workout', { id: run.id });

    expect(splits).toEqual([
      { distance: '1 km', pace: '5:30/km' },
      { distance: '1 km', pace: '5:00/km' },
    ]);
  });

  test('returns the full heart-rate series in pages', async ({ client, log }) => {
    const heartRates = range(3600).map((offsetSec) => ({ offsetSec, bpm: 120 + (offsetSec % 50) }));
    await log.addRows('workout', [run]);
    await log.addRows('workoutSamples', [buildWorkoutSamples({ id: run.id, heartRates })]);

    const pages = await readAllPages(client, 'get_workout', {
      id: run.id,
      includeHeartRateSeries: true,
    });

    expect(pages).toHaveLength(3);
    expect(pages.flatMap(({ heartRateSeries }) => heartRateSeries)).toEqual(
      heartRates.map(({ offsetSec, bpm }) => [offsetSec, bpm]),
    );
  });
});

describe('compare_workouts', () => {
  test('compares with the previous similar workout and its night', async ({ callTool, log }) => {
    const earlierRun = buildWorkout({
      type: 'run',
      date: '2026-06-03',
      distanceM: 2000,
      durationSec: 660,
    });
    await log.addRows('workout', [earlierRun, run]);
    await log.addRows('sleepNight', [
      buildSleepNight({ date: '2026-06-03', unstagedMin: 360 }),
      buildSleepNight({ date: '2026-06-10', unstagedMin: 480 }),
    ]);

    expect(await callTool('compare_workouts', { id: run.id })).toMatchObject({
      summary: '30 seconds faster. You slept 2\u00A0h longer the night before.',
      earlier: { id: earlierRun.id, sleepBefore: { asleepMin: 360 } },
    });
  });

  test('asks for otherId when no earlier workout is similar', async ({ callTool, log }) => {
    await log.addRows('workout', [run]);

    await expect(callTool('compare_workouts', { id: run.id })).rejects.toThrow('Take otherId');
  });
});

test('gives a ride a speed instead of a pace', async ({ callTool, log }) => {
  const ride = buildWorkout({ type: 'ride', distanceM: 39_000, durationSec: 5400 });
  await log.addRows('workout', [ride]);

  expect(await callTool('get_workout', { id: ride.id })).toMatchObject({ speed: '26 km/h' });
});
