import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { MAX_PAGE_CHANGE_COUNT } from '@workout-meal-log/domain/api';
import { entityNameSchema } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { draftCompleteLog } from '@workout-meal-log/test/builders/completeLog';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { downloadExport, requestExport } from '@workout-meal-log/test/support/accountClient';
import { linkAssistant } from '@workout-meal-log/test/support/assistant/linkAssistant';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { test } from '@workout-meal-log/test/support/coachTest';
import { createGarminUser } from '@workout-meal-log/test/support/garminUser';
import { buildAppleRequest, createSignInClient } from '@workout-meal-log/test/support/signInClient';
import { readServerRows } from '@workout-meal-log/test/support/testServer';
import { pushDrafts, pushRows, type TestUser } from '@workout-meal-log/test/support/testUser';
import { chunk, invariant, range, uniq } from 'es-toolkit';
import { afterEach, expect, vi } from 'vitest';
import { z } from 'zod';

import { subscriptions } from '../../../database/tables/subscriptions';
import { streamCsvFiles } from './streamCsvFiles';
import { streamExport } from './streamExport';

const dataFileSchema = z.looseObject({
  entities: z.record(entityNameSchema, z.array(z.unknown())),
});

async function downloadText(user: TestUser, fileName: string): Promise<string> {
  return String((await downloadExport(user))[fileName]);
}

async function downloadData(user: TestUser) {
  return dataFileSchema.parse(JSON.parse(await downloadText(user, 'data.json')));
}

async function pushFoodEntries(user: TestUser, entryCount: number): Promise<void> {
  const entries = range(entryCount).map(() => buildFoodEntry());
  for (const page of chunk(entries, MAX_PAGE_CHANGE_COUNT)) await pushRows(user, 'foodEntry', page);
}

afterEach(() => void vi.restoreAllMocks());

test('writes the JSON file and a CSV file for each entity', async ({ user }) => {
  expect(Object.keys(await downloadExport(user))).toEqual([
    'data.json',
    'csv/workouts.csv',
    'csv/workout-samples.csv',
    'csv/planned-workouts.csv',
    'csv/routines.csv',
    'csv/custom-exercises.csv',
    'csv/food-entries.csv',
    'csv/saved-foods.csv',
    'csv/daily-targets.csv',
    'csv/body-metrics.csv',
    'csv/sleep-nights.csv',
    'csv/profile.csv',
  ]);
});

test('states the format version and the account', async ({ user }) => {
  expect(await downloadData(user)).toMatchObject({
    format: 'workout-meal-log',
    version: 1,
    exportedAt: '2026-06-11T03:30:00.000Z',
    account: { id: user.session.userId, email: user.session.email },
  });
});

test('includes the rows of every entity', async ({ server, user }) => {
  await pushDrafts(user, draftCompleteLog());

  const { entities } = await downloadData(user);

  for (const entity of entityNameSchema.options) {
    expect(entities[entity]).toEqual(await readServerRows(server, user, entity));
  }
});

test('includes every row of a log that spans several pages', async ({ user }) => {
  await pushFoodEntries(user, 600);

  expect((await downloadData(user)).entities.foodEntry).toHaveLength(600);
});

test('includes every change of a log that spans several pages', async ({ user }) => {
  await pushFoodEntries(user, 600);

  // Onboarding wrote two changes.
  expect((await downloadData(user)).changes).toHaveLength(602);
});

test('writes each CSV row once when a page ends between equal times', async ({ user }) => {
  const entries = range(450).map(() => buildFoodEntry());
  await pushRows(user, 'foodEntry', entries);

  const csv = await downloadText(user, 'csv/food-entries.csv');

  expect(csv.match(/^[\da-f-]{36}/gm)).toEqual(entries.map(({ id }) => id).sort());
});

test('sorts a CSV file by date, with times in the zone of the profile', async ({ user }) => {
  const metrics = ['2026-06-09', '2026-06-07', '2026-06-08'].map((date) =>
    buildBodyMetric({ date, measuredAt: `${date}T05:30:00.000Z` }),
  );
  await pushRows(user, 'bodyMetric', metrics);

  const csv = await downloadText(user, 'csv/body-metrics.csv');

  expect(csv.match(/[\d-]{10},\d\d:\d\d/g)).toEqual([
    '2026-06-07,07:30',
    '2026-06-08,07:30',
    '2026-06-09,07:30',
  ]);
});

test('continues a large CSV file in a further file with a header', async ({ server, user }) => {
  await pushRows(user, 'bodyMetric', [buildBodyMetric(), buildBodyMetric()]);
  const owner = { database: server.services.database, userId: user.session.userId };

  const chunks = await Readable.from(streamCsvFiles(owner, 1)).toArray();

  expect(chunks).toContainEqual({
    fileName: 'csv/body-metrics-2.csv',
    content: expect.stringContaining('body_metric_id,date') as string,
  });
});

test('includes the chat', async ({ user }) => {
  await sendCoachMessage(user, 'Hello');

  const { chatMessages } = await downloadData(user);

  expect(chatMessages).toMatchObject([{ role: 'user', text: 'Hello' }, { role: 'coach' }]);
});

test('includes the subscription', async ({ subscriber }) => {
  expect(await downloadData(subscriber)).toMatchObject({ subscriptions: [{ tier: 'coach' }] });
});

test('omits the purchase token', async ({ server, subscriber }) => {
  const purchases = await server.services.database.select().from(subscriptions);
  const purchase = purchases.find(({ userId }) => userId === subscriber.session.userId);
  invariant(purchase, 'subscriber has no subscription');

  const data = await downloadData(subscriber);

  expect(JSON.stringify(data.subscriptions)).not.toContain(purchase.id);
});

test('lists the links without their tokens', async ({ server, subscriber }) => {
  const appleRequest = await buildAppleRequest(server, { email: subscriber.session.email });
  await createSignInClient(server).postRequest('apple', appleRequest);
  await createGarminUser(server, subscriber).link();
  await linkAssistant(subscriber, { name: 'Claude' });

  const { links } = await downloadData(subscriber);

  expect(links).toMatchObject({
    assistants: [{ name: 'Claude' }],
    garmin: [{ allowsSendingWorkouts: true }],
    signIn: [{ providerId: 'apple' }],
  });
  expect(JSON.stringify(links)).not.toMatch(/token|secret/i);
});

test('includes the photos', async ({ server, subscriber }) => {
  const key = { userId: subscriber.session.userId, photoId: randomUUID() };
  await server.services.photoStore.savePhoto(key, Buffer.from('jpeg'));

  expect(await downloadText(subscriber, `photos/${key.photoId}.jpg`)).toBe('jpeg');
});

test('includes nothing of another user', async ({ user, subscriber }) => {
  await pushRows(subscriber, 'foodEntry', [buildFoodEntry({ description: 'Durian' })]);
  await sendCoachMessage(subscriber, 'Durian');

  const files = await downloadExport(user);

  expect(Object.values(files).join()).not.toContain('Durian');
});

test('holds no database connection while it waits for the client', async ({ server, user }) => {
  await pushDrafts(user, draftCompleteLog());
  const pool = server.services.database.$client;
  const zip = streamExport(server.services, user.session.userId);

  const busyCounts: number[] = [];
  while (!(await zip.next()).done) busyCounts.push(pool.totalCount - pool.idleCount);

  expect(uniq(busyCounts)).toEqual([0]);
});

test('aborts the download when the photo store fails', async ({ server, user }) => {
  vi.spyOn(server.services.photoStore, 'listPhotoIds').mockRejectedValue(new Error('Store down'));
  vi.spyOn(console, 'error').mockReturnValue();

  await expect(downloadExport(user)).rejects.toMatchObject({ code: 'unreachable' });
});

test('refuses the 21st export in an hour', async ({ user }) => {
  await Promise.all(range(20).map(() => downloadExport(user)));

  expect((await requestExport(user)).status).toBe(429);
});
