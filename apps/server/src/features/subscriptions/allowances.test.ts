import { draftOnboarding } from '@workout-meal-log/test/builders/profile';
import {
  fetchEntitlements,
  grantTier,
  setTrialMessagesUsed,
} from '@workout-meal-log/test/support/entitlementsClient';
import { test as serverTest } from '@workout-meal-log/test/support/serverTest';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { range } from 'es-toolkit';
import { afterEach, expect, vi } from 'vitest';

import { connectDatabase, type Database } from '../../database/connection';
import { requireAllowance } from './allowances';
import type { UsageKey } from './allowanceUsage';

type ConsumeAllowance = (allowance: UsageKey['allowance'], database?: Database) => Promise<void>;

const test = serverTest.extend<{ consumeAllowance: ConsumeAllowance }>({
  consumeAllowance: ({ server: { services }, user }, provide) =>
    provide(async (allowance, database = services.database) => {
      const usage = { userId: user.session.userId, allowance };
      const countUse = await requireAllowance({ ...services, database }, usage);
      await countUse(database);
    }),
});

async function countConcurrentSuccesses(
  callCount: number,
  startCall: (index: number) => Promise<unknown>,
): Promise<number> {
  const results = await Promise.allSettled(range(callCount).map(startCall));
  return results.filter(({ status }) => status === 'fulfilled').length;
}

afterEach(() => {
  vi.useRealTimers();
});

test.for([
  ['free', 10, 30, 'coachMessage'],
  ['connect', 0, 30, 'coachMessage'],
  ['coach', 200, 210, 'coachMessage'],
  ['free', 20, 30, 'mealParse'],
  ['connect', 20, 30, 'mealParse'],
  ['coach', 30, 30, 'mealParse'],
] as const)(
  'allows the %s tier %i of %i concurrent uses of %s',
  async ([tier, expectedCount, callCount, allowance], { consumeAllowance, user }) => {
    await grantTier(user, tier);

    const successCount = await countConcurrentSuccesses(callCount, () =>
      consumeAllowance(allowance),
    );

    expect(successCount).toBe(expectedCount);
  },
);

test('shares the limit between server instances', async ({
  server,
  consumeAllowance,
  onTestFinished,
}) => {
  const { services } = server;
  const databaseUrl = String(services.database.$client.options.connectionString);
  const otherDatabase = connectDatabase(databaseUrl, services.logger);
  onTestFinished(() => otherDatabase.$client.end());

  const successCount = await countConcurrentSuccesses(30, (index) =>
    consumeAllowance('coachMessage', index % 2 === 0 ? services.database : otherDatabase),
  );

  expect(successCount).toBe(10);
});

test('counts a trial message', async ({ consumeAllowance, user }) => {
  await consumeAllowance('coachMessage');

  expect((await fetchEntitlements(user)).trialMessagesUsed).toBe(1);
});

test('counts nothing when the allowance is only checked', async ({ server, user }) => {
  const usage = { userId: user.session.userId, allowance: 'coachMessage' } as const;

  await requireAllowance(server.services, usage);

  expect((await fetchEntitlements(user)).trialMessagesUsed).toBe(0);
});

test('uses no trial message on the coach tier', async ({ consumeAllowance, user }) => {
  await grantTier(user, 'coach');

  await consumeAllowance('coachMessage');

  expect((await fetchEntitlements(user)).trialMessagesUsed).toBe(0);
});

test('requires a subscription after the last trial message', async ({ consumeAllowance, user }) => {
  await setTrialMessagesUsed(user, 10);

  await expect(consumeAllowance('coachMessage')).rejects.toMatchObject({
    code: 'subscriptionRequired',
  });
});

test('keeps the daily limit at midnight UTC in another time zone', async ({
  consumeAllowance,
  user,
}) => {
  await pushDrafts(user, draftOnboarding({ timeZone: 'Asia/Tokyo' }));
  vi.setSystemTime('2026-06-10T23:59:00Z');
  await countConcurrentSuccesses(20, () => consumeAllowance('mealParse'));

  vi.setSystemTime('2026-06-11T00:00:00Z');

  await expect(consumeAllowance('mealParse')).rejects.toMatchObject({ code: 'dailyLimitReached' });
});

test("resets the daily limit at midnight in the profile's time zone", async ({
  consumeAllowance,
  user,
}) => {
  await pushDrafts(user, draftOnboarding({ timeZone: 'Asia/Tokyo' }));
  vi.setSystemTime('2026-06-10T23:59:00+09:00');
  await countConcurrentSuccesses(20, () => consumeAllowance('mealParse'));

  vi.setSystemTime('2026-06-11T00:00:00+09:00');

  expect(await countConcurrentSuccesses(30, () => consumeAllowance('mealParse'))).toBe(20);
});
