import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { draftCardChanges } from '@workout-meal-log/domain/coach';
import { buildImage } from '@workout-meal-log/test/builders/photos';
import {
  readCoachHistory,
  sendCoachMessage,
  uploadPhoto,
} from '@workout-meal-log/test/support/coachClient';
import { requestCard, test } from '@workout-meal-log/test/support/coachTest';
import { fetchEntitlements } from '@workout-meal-log/test/support/entitlementsClient';
import { readServerRows, startTestServer } from '@workout-meal-log/test/support/testServer';
import { createTestUser, pushDrafts, type TestUser } from '@workout-meal-log/test/support/testUser';
import { countBy, range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';

import { CoachModelError, type ModelRequest } from '../../services/CoachModel';

const MODEL_ERROR_CODES = [
  'coachTimeout',
  'coachBusy',
  'coachRefused',
  'coachUnavailable',
] as const;

async function readUsedCount(user: TestUser): Promise<number> {
  return (await fetchEntitlements(user)).trialMessagesUsed;
}

test('answers exactly 10 of 30 concurrent messages from a new free user', async ({ user }) => {
  const results = await Promise.allSettled(range(30).map(() => sendCoachMessage(user, 'Hello')));

  expect(countBy(results, ({ status }) => status)).toEqual({ fulfilled: 10, rejected: 20 });
});

test('requires a subscription after the free messages', async ({ server, user }) => {
  await server.services.entitlements.setTrialMessagesUsed(user.session.userId, 10);

  await expect(sendCoachMessage(user, 'Hello')).rejects.toMatchObject({
    code: 'subscriptionRequired',
  });
});

test('returns the stored reply to a retry of the last free message', async ({ server, user }) => {
  await server.services.entitlements.setTrialMessagesUsed(user.session.userId, 9);
  const id = randomUUID();
  const firstResponse = await sendCoachMessage(user, 'two eggs', { id });

  expect(await sendCoachMessage(user, 'two eggs', { id })).toEqual(firstResponse);
});

test('counts concurrent retries of one message once', async ({ user }) => {
  const id = randomUUID();

  await Promise.all(range(5).map(() => sendCoachMessage(user, 'two eggs', { id })));

  expect(await readUsedCount(user)).toBe(1);
});

test.for(MODEL_ERROR_CODES)('stores no message after %s', async (code, { model, user }) => {
  model.mockRejectedValueOnce(new CoachModelError(code, 'Failed'));

  await expect(sendCoachMessage(user, 'Hello')).rejects.toMatchObject({ code });

  expect((await readCoachHistory(user)).messages).toEqual([]);
});

test.for(MODEL_ERROR_CODES)('counts no message after %s', async (code, { model, user }) => {
  model.mockRejectedValueOnce(new CoachModelError(code, 'Failed'));

  await expect(sendCoachMessage(user, 'Hello')).rejects.toMatchObject({ code });

  expect(await readUsedCount(user)).toBe(0);
});

test('does not count a message before the model has replied', async ({ model, user }) => {
  // A killed server leaves the database as it is at this point.
  let usedCountDuringCall: number | undefined;
  model.mockImplementationOnce(async () => {
    usedCountDuringCall = await readUsedCount(user);
    return { text: 'Hello.', toolCalls: [] };
  });

  await sendCoachMessage(user, 'Hello');

  expect(usedCountDuringCall).toBe(0);
});

test('stores no reply when a concurrent message takes the last use', async ({
  server,
  model,
  user,
}) => {
  model.mockImplementationOnce(async () => {
    await server.services.entitlements.setTrialMessagesUsed(user.session.userId, 10);
    return { text: 'Hello.', toolCalls: [] };
  });

  await expect(sendCoachMessage(user, 'Hello')).rejects.toMatchObject({
    code: 'subscriptionRequired',
  });

  expect((await readCoachHistory(user)).messages).toEqual([]);
});

test('aborts the model call at the timeout', async () => {
  async function generateReply({ signal }: ModelRequest): Promise<never> {
    await once(signal, 'abort');
    throw new CoachModelError('coachTimeout', 'Aborted');
  }
  const slowServer = await startTestServer({ coachModel: { generateReply }, coachTimeoutMs: 20 });
  onTestFinished(slowServer.stop);

  const response = sendCoachMessage(await createTestUser(slowServer.url), 'Hello');

  await expect(response).rejects.toMatchObject({ code: 'coachTimeout' });
});

test('declines a medical question', async ({ user }) => {
  const { reply } = await sendCoachMessage(user, 'How much ibuprofen should I take?');

  expect(reply.text).toMatch(/^I’m an AI for general fitness, so I can’t give medical advice/);
});

test('does not count a declined medical question', async ({ user }) => {
  await sendCoachMessage(user, 'How much ibuprofen should I take?');

  expect(await readUsedCount(user)).toBe(0);
});

test.for([
  ['only a space', ' '],
  ['4,001 characters', 'a'.repeat(4001)],
  ['a NUL character', 'a\0'],
] as const)('rejects a message with %s', async ([, text], { user }) => {
  await expect(sendCoachMessage(user, text)).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('saves nothing before a card is accepted', async ({ server, user }) => {
  await requestCard(user, 'two eggs and toast', 'food');

  expect(await readServerRows(server, user, 'foodEntry')).toEqual([]);
});

test('saves no duplicate when a card is accepted twice', async ({ server, user }) => {
  const card = await requestCard(user, 'plan my week: two runs and a strength day', 'plan');

  await pushDrafts(user, draftCardChanges(card));
  await pushDrafts(user, draftCardChanges(card));

  expect(await readServerRows(server, user, 'plannedWorkout')).toHaveLength(3);
});

test('pages the history from the newest messages', async ({ subscriber }) => {
  for (const index of range(16)) await sendCoachMessage(subscriber, `Hello ${index}`);
  const newestPage = await readCoachHistory(subscriber);

  const olderPage = await readCoachHistory(subscriber, newestPage.messages[0]?.sequence);

  expect(newestPage.hasMore).toBe(true);
  expect(olderPage).toMatchObject({
    hasMore: false,
    messages: [{ text: 'Hello 0' }, { role: 'coach' }],
  });
});

test('hides the history of another user', async ({ subscriber, user }) => {
  await sendCoachMessage(subscriber, 'Hello');

  expect((await readCoachHistory(user)).messages).toEqual([]);
});

test('does not return another user’s message for the same id', async ({ subscriber, user }) => {
  const id = randomUUID();
  await sendCoachMessage(subscriber, 'Private', { id });

  expect((await sendCoachMessage(user, 'Hello', { id })).userMessage.text).toBe('Hello');
});

test('does not attach the photo of another user', async ({ server, subscriber, user }) => {
  const photoId = randomUUID();
  await uploadPhoto(subscriber, photoId, await buildImage().toBuffer());
  await server.services.entitlements.grantTier(user.session.userId, 'coach');

  await expect(sendCoachMessage(user, '', { photoId })).rejects.toMatchObject({ code: 'notFound' });
});
