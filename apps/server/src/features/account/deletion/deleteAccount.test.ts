import { hash, randomUUID } from 'node:crypto';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { draftCompleteLog } from '@workout-meal-log/test/builders/completeLog';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildImage } from '@workout-meal-log/test/builders/photos';
import {
  listTablesContaining,
  requestDeletion,
} from '@workout-meal-log/test/support/accountClient';
import { requestConnectCode } from '@workout-meal-log/test/support/assistant/assistantClient';
import {
  grantConsent,
  linkAssistant,
  postMcpRequest,
} from '@workout-meal-log/test/support/assistant/linkAssistant';
import { requestAuthorization } from '@workout-meal-log/test/support/assistant/oauthRequests';
import { sendCoachMessage, uploadPhoto } from '@workout-meal-log/test/support/coachClient';
import { test } from '@workout-meal-log/test/support/coachTest';
import { createGarminUser } from '@workout-meal-log/test/support/garminUser';
import { buildAppleRequest, createSignInClient } from '@workout-meal-log/test/support/signInClient';
import type { TestServer } from '@workout-meal-log/test/support/testServer';
import { pushDrafts, type TestUser } from '@workout-meal-log/test/support/testUser';
import { afterEach, expect, vi } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { deleteAccount, isAccountDeleted } from './deleteAccount';

const JPEG = await buildImage().toBuffer();

/** Uses every feature that stores something about `subscriber`, and leaves each kind of code unused. */
async function seedAccount(server: TestServer, subscriber: TestUser): Promise<void> {
  const email = String(subscriber.session.email);
  const signInClient = createSignInClient(server);
  await signInClient.postRequest('apple', await buildAppleRequest(server, { email }));
  await signInClient.requestCode(email);

  const { client } = await linkAssistant(subscriber);
  await grantConsent(subscriber, await requestAuthorization(client));
  await requestConnectCode(subscriber);

  const garminUser = createGarminUser(server, subscriber);
  await garminUser.link();
  await garminUser.approveLink();

  await pushDrafts(subscriber, draftCompleteLog());
  await uploadPhoto(subscriber, randomUUID(), JPEG);
  await sendCoachMessage(subscriber, 'Hello');
}

afterEach(() => void vi.restoreAllMocks());

test.for(['userId', 'email'] as const)(
  'leaves the %s in no table',
  async (field, { server, subscriber }) => {
    const identifier = String(subscriber.session[field]);
    await seedAccount(server, subscriber);
    expect(await listTablesContaining(server, identifier)).toContain('public.verifications');

    await requestDeletion(subscriber);

    expect(await listTablesContaining(server, identifier)).toEqual([]);
  },
);

test.for(['userId', 'email'] as const)(
  'leaves no rate limit counter of the %s',
  async (field, { server, subscriber }) => {
    const keyHash = hash('sha256', String(subscriber.session[field]));
    await seedAccount(server, subscriber);
    expect(await listTablesContaining(server, keyHash)).toContain('public.rate_limits');

    await requestDeletion(subscriber);

    expect(await listTablesContaining(server, keyHash)).not.toContain('public.rate_limits');
  },
);

test('keeps the rows of another user', async ({ server, user, subscriber }) => {
  await seedAccount(server, subscriber);
  const tableNames = await listTablesContaining(server, subscriber.session.userId);

  await requestDeletion(user);

  expect(await listTablesContaining(server, subscriber.session.userId)).toEqual(tableNames);
});

test('deletes the photos', async ({ server, subscriber }) => {
  await uploadPhoto(subscriber, randomUUID(), JPEG);

  await requestDeletion(subscriber);

  expect(await server.services.photoStore.listPhotoIds(subscriber.session.userId)).toEqual([]);
});

test('keeps the account when the photo store is down', async ({ server, user }) => {
  vi.spyOn(server.services.photoStore, 'deleteUserPhotos').mockRejectedValue(new Error('Down'));

  await expect(requestDeletion(user)).rejects.toMatchObject({ code: 'internalError' });

  expect(await user.pullChangesOf('profile')).toHaveLength(1);
});

test('deregisters the user at Garmin', async ({ server, user }) => {
  const garminUser = createGarminUser(server, user);
  await garminUser.link();

  await requestDeletion(user);

  expect(garminUser.account.requests).toContainEqual(
    expect.stringMatching(/^DELETE .*registration$/),
  );
});

test('deletes the account while Garmin is down', async ({ server, user }) => {
  const garminUser = createGarminUser(server, user);
  await garminUser.link();
  garminUser.account.failures = [{ request: 'DELETE', status: 503 }];

  await requestDeletion(user);

  expect(await listTablesContaining(server, user.session.userId)).toEqual([]);
});

test('refuses the next push of another phone', async ({ user }) => {
  await requestDeletion(user);

  await expect(pushDrafts(user, draftCompleteLog())).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('refuses the next call of a linked assistant', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);

  await requestDeletion(subscriber);

  expect((await postMcpRequest(server.url, accessToken)).status).toBe(401);
});

test('stores nothing from a push that was authenticated before the deletion', async ({
  server,
  user,
}) => {
  const { userId } = user.session;
  const change = buildChange(draftCreate('foodEntry', buildFoodEntry()));
  await requestDeletion(user);

  await expect(commitChanges(server.services, userId, [change])).rejects.toThrow();

  expect(await listTablesContaining(server, userId)).toEqual([]);
});

test('discards a photo whose upload overlaps the deletion', async ({ server, subscriber }) => {
  const { photoStore } = server.services;
  const { savePhoto } = photoStore;
  vi.spyOn(photoStore, 'savePhoto').mockImplementation(async (key, jpeg) => {
    await requestDeletion(subscriber);
    await savePhoto(key, jpeg);
  });

  await uploadPhoto(subscriber, randomUUID(), JPEG);

  expect(await photoStore.listPhotoIds(subscriber.session.userId)).toEqual([]);
});

test('succeeds for two concurrent deletions', async ({ server: { services }, user }) => {
  const { userId } = user.session;

  await Promise.all([deleteAccount(services, userId), deleteAccount(services, userId)]);

  expect(await isAccountDeleted(services.database, userId)).toBe(true);
});

test('does not report an unknown account as deleted', async ({ server }) => {
  expect(await isAccountDeleted(server.services.database, randomUUID())).toBe(false);
});
