import { test } from '@workout-meal-log/test/support/serverTest';
import { createTestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

import { subscriptions } from '../database/tables/subscriptions';
import { createDatabaseEntitlements } from './databaseEntitlements';

const FUTURE = '2999-01-01T00:00:00.000Z';

test.for([
  [FUTURE, 'coach'],
  ['2020-01-01T00:00:00.000Z', 'free'],
] as const)(
  'gives a subscription that expires at %s the tier %s',
  async ([expiresAt, expectedTier], { server, user }) => {
    const { database } = server.services;
    const { userId } = user.session;
    await database.insert(subscriptions).values({ userId, tier: 'coach', expiresAt });

    expect(await createDatabaseEntitlements(database).getTier(userId)).toBe(expectedTier);
  },
);

test('does not give a user the tier of another', async ({ server, user }) => {
  const { database } = server.services;
  const { userId } = (await createTestUser(server.url)).session;
  await database.insert(subscriptions).values({ userId, tier: 'coach', expiresAt: FUTURE });

  expect(await createDatabaseEntitlements(database).getTier(user.session.userId)).toBe('free');
});
