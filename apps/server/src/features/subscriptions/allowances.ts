import type { Tier } from '@workout-meal-log/domain/api';
import { type LocalDate, toLocalDateTime } from '@workout-meal-log/domain/dates';
import {
  DAILY_COACH_MESSAGE_LIMIT,
  DAILY_MEAL_PARSE_LIMIT,
  TRIAL_MESSAGE_LIMIT,
} from '@workout-meal-log/domain/subscriptions';
import { eq } from 'drizzle-orm';
import { asyncNoop } from 'es-toolkit';

import type { Database, QueryExecutor } from '../../database/connection';
import { profiles } from '../../database/tables/profiles';
import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { incrementUsedCount, readUsedCount, type UsageKey } from './allowanceUsage';

type AllowanceName = UsageKey['allowance'];

interface Quota {
  limit: number;
  period: 'lifetime' | 'day';
}

const QUOTAS: Record<AllowanceName, Record<Tier, Quota | 'none' | 'unlimited'>> = {
  coachMessage: {
    free: { limit: TRIAL_MESSAGE_LIMIT, period: 'lifetime' },
    connect: 'none',
    coach: { limit: DAILY_COACH_MESSAGE_LIMIT, period: 'day' },
  },
  mealParse: {
    free: { limit: DAILY_MEAL_PARSE_LIMIT, period: 'day' },
    connect: { limit: DAILY_MEAL_PARSE_LIMIT, period: 'day' },
    coach: 'unlimited',
  },
};

async function readLocalDate(database: Database, userId: string): Promise<LocalDate> {
  const [profile] = await database
    .select({ timeZone: profiles.timeZone })
    .from(profiles)
    .where(eq(profiles.userId, userId));
  return toLocalDateTime(new Date().toISOString(), profile?.timeZone ?? 'UTC').date;
}

function createLimitError(allowance: AllowanceName, { limit, period }: Quota): ApiError {
  return new ApiError(
    period === 'day' ? 'dailyLimitReached' : 'subscriptionRequired',
    `The ${allowance} limit of ${limit} per ${period} is reached`,
  );
}

/**
 * Counts one use, and rejects when concurrent requests have taken the last one. Call it after the
 * work, in the transaction that stores the result, so that a failure or a crash costs nothing.
 */
export type CountUse = (executor: QueryExecutor) => Promise<void>;

/** Rejects with `subscriptionRequired` or `dailyLimitReached` unless a use of `allowance` is left. */
export async function requireAllowance(
  { database, entitlements }: Pick<ServerServices, 'database' | 'entitlements'>,
  { userId, allowance }: { userId: string; allowance: AllowanceName },
): Promise<CountUse> {
  const tier = await entitlements.getTier(userId);
  const quota = QUOTAS[allowance][tier];
  if (quota === 'unlimited') return asyncNoop;
  if (quota === 'none') {
    throw new ApiError('subscriptionRequired', `The ${tier} tier has no ${allowance} allowance`);
  }

  const period = quota.period === 'day' ? await readLocalDate(database, userId) : quota.period;
  const key = { userId, allowance, period };
  if ((await readUsedCount(database, key)) >= quota.limit) throw createLimitError(allowance, quota);

  return async (executor) => {
    const isCounted = await incrementUsedCount(executor, key, quota.limit);
    if (!isCounted) throw createLimitError(allowance, quota);
  };
}
