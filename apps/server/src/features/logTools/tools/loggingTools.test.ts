import { randomUUID } from 'node:crypto';

import { createToolReply } from '@workout-meal-log/dev/fakeCoachModel/fakeReply';
import { buildImage } from '@workout-meal-log/test/builders/photos';
import { draftProfileEdit } from '@workout-meal-log/test/builders/profile';
import { sendCoachMessage, uploadPhoto } from '@workout-meal-log/test/support/coachClient';
import { requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { describe, expect } from 'vitest';

describe('logFood', () => {
  test('makes one entry with an item for each food', async ({ user }) => {
    const { foodEntry } = await requestCard(user, 'Log two eggs and toast', 'food');

    expect(foodEntry).toMatchObject({
      description: 'Two eggs and toast',
      items: [{ name: 'Egg' }, { name: 'Toast' }],
    });
  });

  test('says what is left of today’s target', async ({ user }) => {
    const { reply } = await sendCoachMessage(user, 'I had 100 g banana');

    expect(reply.text).toMatch(/^That leaves 2,111\skcal/);
  });

  test('takes today from the profile’s time zone', async ({ user }) => {
    await pushDrafts(user, [draftProfileEdit({ timeZone: 'America/Los_Angeles' })]);

    const { foodEntry } = await requestCard(user, 'I had pizza for dinner today', 'food');

    expect(foodEntry).toMatchObject({ date: '2026-06-10', meal: 'dinner' });
  });

  test('prefers the catalog to the model’s estimate', async ({ model, user }) => {
    const food = {
      text: 'banana',
      grams: 100,
      estimate: { kcal: 900, proteinG: 0, carbsG: 0, fatG: 100 },
    };
    model.mockResolvedValueOnce(
      createToolReply('logFood', { description: 'Banana', foods: [food] }),
    );

    const { foodEntry } = await requestCard(user, 'A banana', 'food');

    expect(foodEntry.kcal).toBe(89);
  });

  test('names the bound for an entry above 5,000 kcal', async ({ user }) => {
    const { reply } = await sendCoachMessage(user, 'I ate 1 kg butter');

    expect(reply.cards).toEqual([]);
    expect(reply.text).toMatch(/more than 5,000\skcal/);
  });

  test('rejects a negative weight', async ({ model, user }) => {
    model.mockResolvedValue(
      createToolReply('logFood', { description: 'Rice', foods: [{ text: 'rice', grams: -5 }] }),
    );

    await expect(sendCoachMessage(user, 'Rice')).rejects.toMatchObject({
      code: 'coachUnavailable',
    });
  });

  test('logs a photo with the grams that the model names', async ({ subscriber }) => {
    const photoId = randomUUID();
    await uploadPhoto(subscriber, photoId, await buildImage().toBuffer());

    const { reply } = await sendCoachMessage(subscriber, '', { photoId });

    expect(reply.cards).toMatchObject([
      {
        foodEntry: {
          source: 'photo',
          items: [{ weightG: 150 }, { weightG: 180 }, { weightG: 90 }],
        },
      },
    ]);
  });
});

describe('logWorkout', () => {
  test('logs a sport as having just ended', async ({ user }) => {
    const { workout } = await requestCard(user, 'an hour of jiu-jitsu', 'workout');

    expect(workout).toMatchObject({
      title: 'Jiu-jitsu',
      type: 'other',
      durationSec: 3600,
      startedAt: '2026-06-11T02:30:00.000Z',
    });
  });

  test('converts a distance in miles', async ({ user }) => {
    const { workout } = await requestCard(user, 'I ran 3 miles in 30 minutes', 'workout');

    expect(workout.distanceM).toBeCloseTo(4828.03);
  });

  test('takes a weekday as the latest such day', async ({ user }) => {
    const { workout } = await requestCard(user, '45 minutes of yoga on Friday', 'workout');

    expect(workout.date).toBe('2026-06-05');
  });

  test('logs each set of a lift', async ({ user }) => {
    const { workout } = await requestCard(user, 'I did bench press 2x5 at 80 kg', 'workout');

    const expectedSet = { exerciseId: 'bench-press', reps: 5, weightKg: 80, done: true };
    expect(workout.sets).toMatchObject([expectedSet, expectedSet]);
  });

  test('logs a hold in seconds', async ({ user }) => {
    const { workout } = await requestCard(user, 'I held a plank for 90 seconds', 'workout');

    expect(workout.sets).toMatchObject([{ exerciseId: 'plank', durationSec: 90, reps: null }]);
  });

  test('asks for a missing duration', async ({ user }) => {
    const { reply } = await sendCoachMessage(user, 'I went swimming');

    expect(reply).toMatchObject({ text: 'How long did it take?', cards: [] });
  });
});

describe('logBodyMetric', () => {
  test('reads a number without a unit in the user’s unit', async ({ user }) => {
    await pushDrafts(user, [draftProfileEdit({ units: 'imperial' })]);

    const { bodyMetric } = await requestCard(user, 'I weigh 176', 'bodyMetric');

    expect(bodyMetric.weightKg).toBeCloseTo(79.83);
  });

  test('reads a decimal comma', async ({ user }) => {
    const { bodyMetric } = await requestCard(user, 'I weigh 79,4 kg', 'bodyMetric');

    expect(bodyMetric.weightKg).toBe(79.4);
  });

  test('proposes no card for an impossible weight', async ({ user }) => {
    expect((await sendCoachMessage(user, 'I weigh 794 kg')).reply.cards).toEqual([]);
  });
});
