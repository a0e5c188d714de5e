import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { requestCard, setGarminAiConsent, test } from '@workout-meal-log/test/support/coachTest';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const COMPARISON_REQUEST = 'Did sleep affect my last run?';

const garminRunDrafts = ['2026-06-03', '2026-06-10'].map((date) =>
  draftCreate(
    'workout',
    buildWorkout({
      date,
      type: 'run',
      title: 'Harbour run',
      source: 'garmin',
      sourceName: 'Garmin Forerunner 265',
    }),
  ),
);

test('leaves Garmin workouts out of the prompt without consent', async ({ user, model }) => {
  await pushDrafts(user, garminRunDrafts);

  await sendCoachMessage(user, 'How is my training going?');

  expect(JSON.stringify(model.mock.lastCall)).not.toContain('Harbour run');
});

test('compares no Garmin workouts without consent', async ({ user }) => {
  await pushDrafts(user, garminRunDrafts);

  const { reply } = await sendCoachMessage(user, COMPARISON_REQUEST);

  expect(reply.cards).toEqual([]);
});

test('names the Garmin device on a comparison card', async ({ server, user }) => {
  await pushDrafts(user, garminRunDrafts);
  await setGarminAiConsent(server, user, true);

  const card = await requestCard(user, COMPARISON_REQUEST, 'comparison');

  expect(card.attribution).toBe('Includes data from Garmin Forerunner 265.');
});

test('leaves earlier replies out of the prompt once consent is withdrawn', async ({
  server,
  user,
  model,
}) => {
  await pushDrafts(user, garminRunDrafts);
  await setGarminAiConsent(server, user, true);
  await requestCard(user, COMPARISON_REQUEST, 'comparison');
  await setGarminAiConsent(server, user, false);

  await sendCoachMessage(user, 'How is my training going?');

  expect(JSON.stringify(model.mock.lastCall)).not.toContain('Harbour run');
});
