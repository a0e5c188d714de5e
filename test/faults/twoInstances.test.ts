import { draftCreate } from '@workout-meal-log/domain/changes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { z } from 'zod';

import { buildChange } from '../builders/changes';
import { buildFoodEntry } from '../builders/food';
import { sendCoachMessage } from '../support/coachClient';
import { test } from '../support/twoInstancesTest';

function buildMealChange() {
  return buildChange(draftCreate('foodEntry', buildFoodEntry()));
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

  await user.api.request('DELETE /api/session', z.unknown());

  await expect(secondClient.pullPage()).rejects.toMatchObject({ code: 'unauthorized' });
});
