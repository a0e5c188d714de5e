import { type Subscription, TIERS } from '@workout-meal-log/domain/api';
import { and, desc, eq, gt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { maxBy } from 'es-toolkit';

import type { Database } from '../database/connection';
import { subscriptions } from '../database/tables/subscriptions';
import type { Entitlements } from '../services/Entitlements';

const successors = alias(subscriptions, 'successors');

export function createDatabaseEntitlements(database: Database): Entitlements {
  async function getSubscription(userId: string): Promise<Subscription | null> {
    const successorQuery = database
      .select()
      .from(successors)
      .where(
        and(eq(successors.store, subscriptions.store), eq(successors.replacedId, subscriptions.id)),
      );
    const rows = await database
      .select()
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.userId, userId),
          gt(subscriptions.expiresAt, sql`now()`),
          notExists(successorQuery),
        ),
      )
      .orderBy(desc(subscriptions.expiresAt));
    const currentSubscriptions = rows.flatMap(({ store, tier, status, expiresAt, renewalTier }) =>
      status === 'inactive' ? [] : [{ store, tier, status, expiresAt, renewalTier }],
    );
    return maxBy(currentSubscriptions, ({ tier }) => TIERS.indexOf(tier)) ?? null;
  }

  return {
    getSubscription,
    getTier: async (userId) => (await getSubscription(userId))?.tier ?? 'free',
  };
}
