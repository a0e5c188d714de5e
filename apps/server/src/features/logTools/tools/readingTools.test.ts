import { createToolReply } from '@workout-meal-log/dev/fakeCoachModel/fakeReply';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts, pushRows } from '@workout-meal-log/test/support/testUser';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

function draftRun({
  date = '2026-06-09',
  title = 'Riverside 5K',
  durationSec = 1540,
  bpm = 156,
  asleepMin = 468,
} = {}) {
  const run = buildWorkout({ type: 'run', date, title, durationSec, distanceM: 5000 });
  return [
    draftCreate('workout', run),
    draftCreate(
      'workoutSamples',
      buildWorkoutSamples({ id: run.id, route: [], heartRates: [{ offsetSec: 0, bpm }] }),
    ),
    draftCreate('sleepNight', buildSleepNight({ date, unstagedMin: asleepMin })),
  ];
}

describe('showExercise', () => {
  test('offers the named exercise', async ({ user }) => {
    expect((await requestCard(user, 'How do I bench press?', 'exercise')).exerciseId).toBe(
      'bench-press',
    );
  });

  test('says when an exercise is unknown', async ({ user }) => {
    const { reply } = await sendCoachMessage(user, 'How do I do a cartwheel?');

    expect(reply.text).toMatch(/^I couldn’t find “cartwheel”/);
  });
});

describe('compareWorkouts', () => {
  test('states the differences in time, sleep and heart rate', async ({ user }) => {
    await pushDrafts(user, [
      ...draftRun({ date: '2026-06-02', durationSec: 1615, bpm: 162, asleepMin: 352 }),
      ...draftRun(),
    ]);

    const { reply } = await sendCoachMessage(user, 'Why was Tuesday’s run easier?');

    expect(reply.text.replaceAll('\u00A0', ' ')).toBe(
      'Riverside 5K, compared with Tue 2 Jun: 75 seconds faster. You slept 1 h 56 min longer the night before. Your heart rate was 6 bpm lower.',
    );
  });

  test('prefers the previous session with the same title', async ({ user }) => {
    await pushDrafts(user, [
      ...draftRun({ date: '2026-06-02' }),
      ...draftRun({ date: '2026-06-06', title: 'Long run' }),
      ...draftRun(),
    ]);

    const { comparison } = await requestCard(user, 'Did sleep affect my last run?', 'comparison');

    expect(comparison.earlier.date).toBe('2026-06-02');
  });

  test('says when there is only one session', async ({ user }) => {
    await pushDrafts(user, draftRun());

    const { reply } = await sendCoachMessage(user, 'Did sleep affect my last run?');

    expect(reply.text).toBe('I couldn’t find a second session to compare Riverside 5K with.');
  });
});

describe('readLog', () => {
  test('gives the model the totals of a day', async ({ user }) => {
    const entries = [300, 450].map((kcal) =>
      buildFoodEntry({ date: '2026-06-10', description: 'Soup', kcal }),
    );
    await pushRows(user, 'foodEntry', entries);

    const { reply } = await sendCoachMessage(user, 'What did I eat yesterday?');

    expect(reply.text).toBe('Wed 10 Jun: 750 kcal, Soup, Soup.');
  });

  test('tells the model how many rows it left out', async ({ model, user }) => {
    const workouts = range(100).map(() => buildWorkout());
    await pushRows(user, 'workout', workouts);

    await sendCoachMessage(user, 'Which workouts did I do?');

    expect(model.mock.lastCall?.[0].messages.at(-1)?.text).toContain('"omittedRowCount":80');
  });

  test('names its limit for a range that is too long', async ({ model, user }) => {
    model.mockResolvedValueOnce(
      createToolReply('readLog', { topic: 'food', firstDay: '2016-01-01' }),
    );

    await sendCoachMessage(user, 'What have I ever eaten?');

    expect(model.mock.lastCall?.[0].messages.at(-1)?.text).toContain('must span 1 to 92 days');
  });
});
