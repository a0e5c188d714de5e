import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { describe, expect } from 'vitest';

describe('log_food', () => {
  const banana = { description: 'Banana', foods: [{ text: '200 g banana' }] };
  const nutrients = { kcal: 3000, proteinG: 20, carbsG: 90, fatG: 18 };

  test('takes the nutrients from the catalog', async ({ callTool, log }) => {
    await callTool('log_food', banana);

    expect(await log.readRows('foodEntry')).toMatchObject([{ date: '2026-06-11', kcal: 178 }]);
  });

  test('returns what remains of the target', async ({ callTool }) => {
    expect(await callTool('log_food', banana)).toMatchObject({ remainingThatDay: { kcal: 2022 } });
  });

  test('logs dinner today on the user’s date, not the server’s', async ({ callTool, log }) => {
    await log.updateProfile({ timeZone: 'America/Los_Angeles' });

    await callTool('log_food', { ...banana, meal: 'dinner', date: 'today' });

    expect(await log.readRows('foodEntry')).toMatchObject([{ date: '2026-06-10', meal: 'dinner' }]);
  });

  test('prefers stated nutrients to the catalog’s', async ({ callTool, log }) => {
    await callTool('log_food', { ...banana, foods: [{ text: '1 banana', nutrients }] });

    expect(await log.readRows('foodEntry')).toMatchObject([nutrients]);
  });

  test('logs a search result by its id and weight', async ({ callTool, log }) => {
    await callTool('log_food', {
      ...banana,
      foods: [{ text: 'Fruit', foodId: 'common:banana', grams: 100 }],
    });

    expect(await log.readRows('foodEntry')).toMatchObject([{ kcal: 89 }]);
  });

  test('asks for the nutrients of each food that the catalog lacks', async ({ callTool }) => {
    const foods = [{ text: 'waakye' }, { text: '1 egg' }, { text: 'kelewele' }];

    await expect(callTool('log_food', { description: 'Lunch', foods })).rejects.toThrow(
      /foods\.0\.text "waakye".*nutrients.*\nfoods\.2\.text "kelewele"/,
    );
  });

  test('refuses an entry above 5,000 kcal', async ({ callTool }) => {
    const pizza = { text: 'Pizza', nutrients };

    await expect(
      callTool('log_food', { description: 'Pizza', foods: [pizza, pizza] }),
    ).rejects.toThrow('at most 5000 kcal, and this one has 6000');
  });
});

describe('log_workout', () => {
  const session = { title: 'Push', type: 'strength', durationSec: 1800 };
  const plan = buildPlannedWorkout({ date: '2026-06-11' });

  test('expands counted sets and converts their unit', async ({ callTool, log }) => {
    const sets = [{ count: 2, reps: 5, weight: '100 lb' }];

    await callTool('log_workout', { ...session, exercises: [{ exercise: 'Bench press', sets }] });

    const set = { exerciseId: 'bench-press', reps: 5, weightKg: 45.359237, done: true };
    expect(await log.readRows('workout')).toMatchObject([{ sets: [set, set] }]);
  });

  test('completes the day’s plan in one batch by the assistant', async ({
    callTool,
    log,
    subscriber,
  }) => {
    await log.addRows('plannedWorkout', [plan]);

    const { batchId } = await callTool('log_workout', session);

    const { changes } = await subscriber.pullPage();
    expect(changes.slice(-2)).toMatchObject([
      { change: { batchId, actor: 'assistant', after: { plannedId: plan.id } } },
      { change: { batchId, actor: 'assistant', after: { status: 'done' } } },
    ]);
  });

  test('completes a named plan of another day', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [plan]);

    await callTool('log_workout', { ...session, date: 'yesterday', completedPlanId: plan.id });

    expect(await log.readRows('plannedWorkout')).toMatchObject([{ status: 'done' }]);
  });

  test('completes a plan once when two calls run in parallel', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [plan]);

    await Promise.all([callTool('log_workout', session), callTool('log_workout', session)]);

    const workouts = await log.readRows('workout');
    expect(workouts.filter(({ plannedId }) => plannedId === plan.id)).toHaveLength(1);
  });

  test('asks for the duration of a run', async ({ callTool }) => {
    await expect(
      callTool('log_workout', { title: 'Run', type: 'run', distance: '5 km' }),
    ).rejects.toThrow('durationSec is required');
  });

  test('suggests names instead of guessing an exercise', async ({ callTool }) => {
    const exercises = [{ exercise: 'Incline', sets: [{ reps: 8 }] }];

    await expect(callTool('log_workout', { ...session, exercises })).rejects.toThrow(
      /exercises\.0\.exercise "Incline" is not in the catalog\. Similar: .*Incline/,
    );
  });

  test('accepts another spelling of an exercise', async ({ callTool, log }) => {
    const exercises = [{ exercise: 'leg presses', sets: [{ reps: 8 }] }];

    await callTool('log_workout', { ...session, exercises });

    expect(await log.readRows('workout')).toMatchObject([{ sets: [{ exerciseId: 'leg-press' }] }]);
  });

  test('refuses a workout that a watch has logged', async ({ callTool, log }) => {
    const recording = buildWorkout({ date: '2026-06-11', startedAt: '2026-06-11T02:32:00.000Z' });
    await log.addRows('workout', [recording]);

    await expect(callTool('log_workout', { ...session, startTime: '04:30' })).rejects.toThrow(
      `The workout ${recording.id} has the same type and time`,
    );
  });

  test('lists the other workouts of the day', async ({ callTool }) => {
    await callTool('log_workout', { ...session, title: 'Pull' });

    expect(await callTool('log_workout', session)).toMatchObject({
      otherWorkoutsThatDay: [{ title: 'Pull' }],
    });
  });

  test('refuses minutes that are given as seconds', async ({ callTool }) => {
    await expect(
      callTool('log_workout', { title: 'Run', type: 'run', distance: '5 km', durationSec: 28 }),
    ).rejects.toThrow('durationSec 28 is too short');
  });

  test('refuses a start later today', async ({ callTool }) => {
    await expect(callTool('log_workout', { ...session, startTime: '18:00' })).rejects.toThrow(
      'startTime must not be after the current time (05:30)',
    );
  });

  test('refuses a future date', async ({ callTool }) => {
    await expect(callTool('log_workout', { ...session, date: 'tomorrow' })).rejects.toThrow(
      'must not be after 2026-06-11',
    );
  });
});

describe('log_body_metrics', () => {
  test('stores metric values at the stated local time', async ({ callTool, log }) => {
    await callTool('log_body_metrics', { waist: '30 in', date: 'monday', time: '07:00' });

    expect(await log.readRows('bodyMetric')).toMatchObject([
      { waistCm: 76.2, date: '2026-06-08', measuredAt: '2026-06-08T05:00:00.000Z' },
    ]);
  });

  test.for([
    [{ weight: '176' }, 'weight: Expected text with a number and its unit'],
    [{ weight: 176 }, 'weight: Expected text with a number and its unit'],
    [{ weight: '800 kg' }, 'weight: Expected 20 to 500 kg'],
    [{}, 'One of weight, waist and bodyFatPct is required'],
  ] as const)('refuses %j', async ([input, expectedMessage], { callTool }) => {
    await expect(callTool('log_body_metrics', input)).rejects.toThrow(expectedMessage);
  });
});

describe('log_sleep', () => {
  test('replaces the night of the same wake date', async ({ callTool, log }) => {
    await callTool('log_sleep', { bedtime: '23:00', wakeTime: '05:00' });

    await callTool('log_sleep', { bedtime: '22:00', wakeTime: '05:00' });

    expect(await log.readRows('sleepNight')).toMatchObject([
      { date: '2026-06-11', start: '2026-06-10T20:00:00.000Z', unstagedMin: 420 },
    ]);
  });

  test('accepts an hour without its leading zero', async ({ callTool }) => {
    expect(await callTool('log_sleep', { bedtime: '23:00', wakeTime: '5:15' })).toMatchObject({
      sleep: { wakeTime: '05:15', asleepMin: 375 },
    });
  });

  test('refuses a night of more than 20 hours', async ({ callTool }) => {
    await expect(callTool('log_sleep', { bedtime: '07:00', wakeTime: '05:00' })).rejects.toThrow(
      'wakeTime must be within 20 hours',
    );
  });
});

describe('create_exercise', () => {
  const exercise = { equipment: 'other', loadType: 'external', primaryMuscles: ['glutes'] };

  test('adds a custom exercise', async ({ callTool, log }) => {
    await callTool('create_exercise', { ...exercise, name: 'Atlas stone' });

    expect(await log.readRows('customExercise')).toMatchObject([
      { name: 'Atlas stone', measure: 'reps' },
    ]);
  });

  test('refuses a second exercise of the same name', async ({ callTool }) => {
    await expect(callTool('create_exercise', { ...exercise, name: 'bench-press' })).rejects.toThrow(
      'Use "Bench press"',
    );
  });
});
