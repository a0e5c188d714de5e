import { randomUUID } from 'node:crypto';

import { test } from '@workout-meal-log/test/support/serverTest';
import { createTestUser, type TestUser } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

import { subscriptions } from '../database/tables/subscriptions';
import { createDatabaseEntitlements } from './databaseEntitlements';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2999-01-01T00:00:00.000Z';

type SubscriptionRow = typeof subscriptions.$inferInsert;

function buildRow({ session }: TestUser, overrides?: Partial<SubscriptionRow>): SubscriptionRow {
  return {
    userId: session.userId,
    store: 'apple',
    id: randomUUID(),
    tier: 'coach',
    status: 'active',
    expiresAt: FUTURE,
    checkedAt: PAST,
    ...overrides,
  };
}

test.for([
  ['active', FUTURE, 'coach'],
  ['freeTrial', FUTURE, 'coach'],
  ['gracePeriod', FUTURE, 'coach'],
  ['inactive', FUTURE, 'free'],
  ['active', PAST, 'free'],
] as const)(
  'gives a subscription with the status %s that expires at %s the tier %s',
  async ([status, expiresAt, expectedTier], { server, user }) => {
    const { database } = server.services;
    await database.insert(subscriptions).values(buildRow(user, { status, expiresAt }));

    const tier = await createDatabaseEntitlements(database).getTier(user.session.userId);

    expect(tier).toBe(expectedTier);
  },
);

test('gives a user with two subscriptions the higher tier', async ({ server, user }) => {
  const { database } = server.services;
  await database
    .insert(subscriptions)
    .values([
      buildRow(user, { tier: 'connect' }),
      buildRow(user, { tier: 'coach', store: 'google', expiresAt: '2998-01-01T00:00:00.000Z' }),
    ]);

  expect(await createDatabaseEntitlements(database).getTier(user.session.userId)).toBe('coach');
});

test('does not give a user the tier of another', async ({ server, user }) => {
  const { database } = server.services;
  await database.insert(subscriptions).values(buildRow(await createTestUser(server.url)));

  expect(await createDatabaseEntitlements(database).getTier(user.session.userId)).toBe('free');
});
