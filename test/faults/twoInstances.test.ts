import { sendWebhook } from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminActions';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays, toLocalDateTime } from '@workout-meal-log/domain/dates';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { buildFoodEntry } from '../builders/food';
import { buildGarminSummary } from '../builders/garmin';
import { buildPlannedWorkout } from '../builders/plans';
import { sendCoachMessage } from '../support/coachClient';
import { createGarminUser } from '../support/garminUser';
import { runJobs } from '../support/jobs';
import type { TestServer } from '../support/testServer';
import { pushDrafts, requestSignOut, type TestUser } from '../support/testUser';
import { test } from '../support/twoInstancesTest';

function buildMealChange() {
  return buildChange(draftCreate('foodEntry', buildFoodEntry()));
}

/** Competes with the second instance's workers until the user has no job left. */
async function completeJobs({ services }: TestServer, { session }: TestUser): Promise<void> {
  async function runAndCountJobs(): Promise<number> {
    await runJobs(services);
    return services.database.$count(sql`pgboss.job`, sql`singleton_key = ${session.userId}`);
  }
  await expect.poll(runAndCountJobs, { timeout: 60_000 }).toBe(0);
}

test('stores a change once when both instances receive it', async ({ user, secondClient }) => {
  const change = buildMealChange();

  await Promise.all([user.pushChanges([change]), secondClient.pushChanges([change])]);

  expect(await user.pullChangesOf('foodEntry')).toEqual([change]);
});

test('numbers concurrent pushes to both instances without a gap', async ({
  user,
  secondClient,
}) => {
  const clients = range(10).flatMap(() => [user, secondClient]);

  await Promise.all(clients.map((client) => client.pushChanges([buildMealChange()])));

  const { changes } = await user.pullPage();
  expect(changes.map(({ sequence }) => sequence)).toEqual(range(1, 21));
});

test('answers exactly 10 free messages across both instances', async ({ user, secondClient }) => {
  const clients = range(8).flatMap(() => [user, secondClient]);

  const results = await Promise.allSettled(
    clients.map((client) => sendCoachMessage(client, 'Hello')),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
});

test('refuses a session on one instance after sign-out on the other', async ({
  user,
  secondClient,
}) => {
  await secondClient.pullPage();

  await requestSignOut(user);

  await expect(secondClient.pullPage()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('logs an activity once when both instances receive its webhook', async ({
  server,
  secondInstance,
  user,
}) => {
  const garmin = createGarminUser(server, user);
  await garmin.link();
  const webhook = { activities: [{ ...buildGarminSummary(), userId: garmin.account.id }] };

  await Promise.all([sendWebhook(server.url, webhook), sendWebhook(secondInstance.url, webhook)]);
  await completeJobs(server, user);

  expect(await user.pullChangesOf('workout')).toHaveLength(1);
});

test('runs a job that the other instance queued', async ({ server, user }) => {
  const garmin = createGarminUser(server, user);
  await garmin.link();
  const date = addDays(toLocalDateTime(new Date().toISOString(), 'UTC').date, 1);

  await pushDrafts(user, [draftCreate('plannedWorkout', buildPlannedWorkout({ date }))]);

  await expect.poll(garmin.listCalendar, { timeout: 60_000 }).toHaveLength(1);
});
