import { createTextReply } from '@workout-meal-log/dev/fakeCoachModel/fakeReply';
import { readCoachHistory, requestMealParse } from '@workout-meal-log/test/support/coachClient';
import { test } from '@workout-meal-log/test/support/coachTest';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

test('returns catalog foods beside an estimate for an unknown one', async ({ user }) => {
  const { foods } = await requestMealParse(user, 'a banana and waakye');

  expect(foods).toMatchObject([{ description: 'Banana' }, { description: 'Waakye', kcal: 250 }]);
});

test('returns no foods when the model finds none', async ({ model, user }) => {
  model.mockResolvedValueOnce(createTextReply('none'));

  expect(await requestMealParse(user, 'my bicycle')).toEqual({ foods: [] });
});

test('refuses a meal above 5,000 kcal', async ({ user }) => {
  await expect(requestMealParse(user, '1 kg butter')).rejects.toMatchObject({
    code: 'coachRefused',
  });
});

test('stores no chat message', async ({ user }) => {
  await requestMealParse(user, 'waakye');

  expect((await readCoachHistory(user)).messages).toEqual([]);
});

test('allows a free user 20 texts a day', async ({ user }) => {
  await Promise.all(range(20).map(() => requestMealParse(user, 'waakye')));

  await expect(requestMealParse(user, 'waakye')).rejects.toMatchObject({
    code: 'dailyLimitReached',
  });
});
