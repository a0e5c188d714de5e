import { listDates } from '@workout-meal-log/domain/dates';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import { readAllPages } from '@workout-meal-log/test/support/assistant/callTool';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

describe('get_overview', () => {
  test('returns what remains of today’s target', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [buildFoodEntry({ date: '2026-06-11', kcal: 240 })]);

    expect(await callTool('get_overview')).toMatchObject({
      nutritionToday: { target: { kcal: 2200 }, eaten: { kcal: 240 }, remaining: { kcal: 1960 } },
    });
  });

  test('takes today from the profile’s time zone', async ({ callTool, log }) => {
    await log.updateProfile({ timeZone: 'America/Los_Angeles' });

    expect(await callTool('get_overview')).toMatchObject({
      now: { date: '2026-06-10', weekday: 'wednesday', time: '20:30' },
    });
  });

  test('states quantities in the user’s units', async ({ callTool, log }) => {
    await log.updateProfile({ units: 'imperial' });
    await log.addRows('bodyMetric', [buildBodyMetric({ weightKg: 80 })]);

    expect(await callTool('get_overview')).toMatchObject({ weight: { trend: '176.4 lb' } });
  });
});

describe('get_days', () => {
  test('returns the entries of a day with their ids', async ({ callTool, log }) => {
    const entry = buildFoodEntry({ date: '2026-06-10' });
    await log.addRows('foodEntry', [entry]);

    const { days } = await callTool('get_days', { lastDate: 'yesterday' });

    expect(days).toMatchObject([
      { date: '2026-06-10', food: [{ id: entry.id, description: 'Lentil soup', time: '12:00' }] },
    ]);
  });

  test('gives each day the target that applied on it', async ({ callTool, log }) => {
    await log.addRows('dailyTarget', [buildDailyTarget({ date: '2026-06-11', kcal: 2000 })]);

    const { days } = await callTool('get_days', { firstDate: 'yesterday', detail: 'totals' });

    expect(days).toMatchObject([{ target: { kcal: 2200 } }, { target: { kcal: 2000 } }]);
  });

  test('leaves a day without food out of the average', async ({ callTool, log }) => {
    await log.addRows('foodEntry', [
      buildFoodEntry({ date: '2026-06-08', kcal: 2000 }),
      buildFoodEntry({ date: '2026-06-10', kcal: 1000 }),
    ]);

    const { averageEaten } = await callTool('get_days', { firstDate: '2026-06-08' });

    expect(averageEaten).toMatchObject({ kcal: 1500 });
  });

  test('returns each day once across pages', async ({ client, log }) => {
    const dates = listDates({ firstDate: '2026-06-02', lastDate: '2026-06-11' });
    const entries = dates.flatMap((date) => range(30).map(() => buildFoodEntry({ date })));
    await log.addRows('foodEntry', entries);

    const pages = await readAllPages(client, 'get_days', { firstDate: '2026-06-02' });

    expect(pages).toHaveLength(3);
    expect(pages.flatMap(({ days }) => days)).toMatchObject(dates.map((date) => ({ date })));
  });

  test('refuses a day that would overflow the model’s context', async ({ callTool, log }) => {
    const description = 'Soup '.repeat(800);
    const entries = range(15).map(() => buildFoodEntry({ date: '2026-06-11', description }));
    await log.addRows('foodEntry', entries);

    await expect(callTool('get_days')).rejects.toThrow('Ask for less detail');
  });

  test('names the formats of a date', async ({ callTool }) => {
    await expect(callTool('get_days', { firstDate: '06/01/2026' })).rejects.toThrow(
      /firstDate: Expected today.*YYYY-MM-DD/,
    );
  });

  test('refuses a reversed range', async ({ callTool }) => {
    await expect(
      callTool('get_days', { firstDate: 'today', lastDate: 'yesterday' }),
    ).rejects.toThrow('firstDate (2026-06-11) must not be after lastDate (2026-06-10)');
  });
});

describe('get_weight_trend', () => {
  const weighIns = [
    buildBodyMetric({ date: '2026-05-31', weightKg: 80 }),
    buildBodyMetric({ date: '2026-06-09', weightKg: 82 }),
    buildBodyMetric({ date: '2026-06-10', weightKg: 80 }),
  ];

  test('continues the trend from weigh-ins before the range', async ({ callTool, log }) => {
    await log.addRows('bodyMetric', weighIns);

    const { points } = await callTool('get_weight_trend', { firstDate: '2026-06-09' });

    expect(points).toEqual([
      { date: '2026-06-09', weight: '82 kg', trend: '80.2 kg' },
      { date: '2026-06-10', weight: '80 kg', trend: '80.18 kg' },
    ]);
  });

  test('averages the weigh-ins of each month', async ({ callTool, log }) => {
    await log.addRows('bodyMetric', weighIns);

    const { points } = await callTool('get_weight_trend', { interval: 'month' });

    expect(points).toMatchObject([
      { date: '2026-05-01', weight: '80 kg' },
      { date: '2026-06-01', weight: '81 kg' },
    ]);
  });
});

describe('get_sleep', () => {
  test('returns the one night of a date that the app shows', async ({ callTool, log }) => {
    await log.addRows('sleepNight', [
      buildSleepNight({ source: 'health', unstagedMin: 500 }),
      buildSleepNight({ source: 'manual', unstagedMin: 480 }),
    ]);

    const { nights } = await callTool('get_sleep');

    expect(nights).toMatchObject([
      { wakeDate: '2026-06-10', bedtime: '23:00', wakeTime: '07:00', asleepMin: 480 },
    ]);
  });

  test('splits a long range into adjacent pages', async ({ client }) => {
    expect(await readAllPages(client, 'get_sleep', { firstDate: '2026-01-01' })).toMatchObject([
      { firstDate: '2026-01-01', lastDate: '2026-04-02' },
      { firstDate: '2026-04-03', lastDate: '2026-06-11' },
    ]);
  });
});

describe('get_plan', () => {
  test('returns coming workouts with their steps', async ({ callTool, log }) => {
    const plan = buildPlannedWorkout({ date: '2026-06-12' });
    await log.addRows('plannedWorkout', [plan]);

    const { plannedWorkouts } = await callTool('get_plan');

    expect(plannedWorkouts).toMatchObject([
      {
        id: plan.id,
        weekday: 'friday',
        steps: [{ exercise: 'Bench press', sets: [{ count: 1, reps: 5, weight: '80 kg' }] }],
      },
    ]);
  });

  test('reports a past open workout as missed', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [buildPlannedWorkout({ date: '2026-06-10' })]);

    const { plannedWorkouts } = await callTool('get_plan', { firstDate: '2026-06-08' });

    expect(plannedWorkouts).toMatchObject([{ status: 'missed' }]);
  });
});

test.for([
  ['get_plan', { firstDate: '2026-06-15', lastDate: '2026-06-21' }],
  ['get_sleep', { firstDate: '2026-06-08', lastDate: '2026-06-14' }],
] as const)(
  '%s reads Monday to Sunday as one week',
  async ([name, expectedRange], { callTool }) => {
    expect(await callTool(name, { firstDate: 'monday', lastDate: 'sunday' })).toMatchObject(
      expectedRange,
    );
  },
);
