import { randomUUID } from 'node:crypto';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { CoachModelError } from '@workout-meal-log/server/src/services/CoachModel';
import { afterEach, expect, vi } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { buildImage } from '../builders/photos';
import {
  downloadPhoto,
  readCoachHistory,
  sendCoachMessage,
  uploadPhoto,
} from '../support/coachClient';
import { test } from '../support/coachTest';
import { createSignInClient } from '../support/signInClient';
import { createTestEmail, pushDrafts } from '../support/testUser';

const CONNECTION_ERROR = new Error('ECONNREFUSED');
const MODEL_ERROR = new CoachModelError('coachUnavailable', 'The model server is unreachable');

afterEach(() => {
  vi.restoreAllMocks();
});

test('syncs while mail, the model and the photo store are down', async ({
  server,
  model,
  user,
}) => {
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValue(CONNECTION_ERROR);
  vi.spyOn(server.services.photoStore, 'readPhoto').mockRejectedValue(CONNECTION_ERROR);
  model.mockRejectedValue(MODEL_ERROR);

  await pushDrafts(user, [draftCreate('foodEntry', buildFoodEntry())]);

  expect(await user.pullChangesOf('foodEntry')).toHaveLength(1);
});

test('signs in with a code that is requested again after a mail outage', async ({ server }) => {
  const email = createTestEmail();
  const client = createSignInClient(server);
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(CONNECTION_ERROR);
  await client.postRequest('email-code', { email });

  const code = await client.requestCode(email);
  const response = await client.postRequest('email', { email, code });

  expect(response.status).toBe(200);
});

test('stores a message once when it is sent again after a model outage', async ({
  model,
  user,
}) => {
  const id = randomUUID();
  model.mockRejectedValueOnce(MODEL_ERROR);
  await expect(sendCoachMessage(user, 'Hello', { id })).rejects.toMatchObject({
    code: 'coachUnavailable',
  });

  await sendCoachMessage(user, 'Hello', { id });

  const { messages } = await readCoachHistory(user);
  expect(messages.filter(({ role }) => role === 'user')).toHaveLength(1);
});

test('stores a photo that is uploaded again after a photo store outage', async ({
  server,
  subscriber,
}) => {
  const photoId = randomUUID();
  const image = await buildImage(64, 64).toBuffer();
  vi.spyOn(server.services.photoStore, 'savePhoto').mockRejectedValueOnce(CONNECTION_ERROR);
  const failedResponse = await uploadPhoto(subscriber, photoId, image);

  await uploadPhoto(subscriber, photoId, image);

  expect(failedResponse.status).toBe(500);
  expect((await downloadPhoto(subscriber, photoId)).status).toBe(200);
});

test('stores no message whose photo cannot be read', async ({ server, subscriber }) => {
  vi.spyOn(server.services.photoStore, 'readPhoto').mockRejectedValue(CONNECTION_ERROR);

  const request = sendCoachMessage(subscriber, '', { photoId: randomUUID() });

  await expect(request).rejects.toMatchObject({ code: 'internalError' });
  expect((await readCoachHistory(subscriber)).messages).toEqual([]);
});
