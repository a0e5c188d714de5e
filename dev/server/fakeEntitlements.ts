import type { Tier } from '@workout-meal-log/domain/api';
import { createDatabaseEntitlements } from '@workout-meal-log/server/src/adapters/databaseEntitlements';
import type { Database } from '@workout-meal-log/server/src/database/connection';
import {
  allowanceUsage,
  subscriptions,
} from '@workout-meal-log/server/src/database/tables/subscriptions';
import { getTrialUsageKey } from '@workout-meal-log/server/src/features/subscriptions';
import type { Entitlements } from '@workout-meal-log/server/src/services/Entitlements';
import { eq } from 'drizzle-orm';

import { buildFakeSubscription } from './createFakeStoreServices';

export interface FakeEntitlements extends Entitlements {
  /** Replaces every subscription of the user. */
  grantTier: (userId: string, tier: Tier) => Promise<void>;
  setTrialMessagesUsed: (userId: string, usedCount: number) => Promise<void>;
}

/** The real entitlements, plus controls that change them without a purchase or a message. */
export function createFakeEntitlements(database: Database): FakeEntitlements {
  return {
    ...createDatabaseEntitlements(database),

    async grantTier(userId, tier) {
      await database.delete(subscriptions).where(eq(subscriptions.userId, userId));
      if (tier === 'free') return;
      await database.insert(subscriptions).values({
        ...buildFakeSubscription({ userId, tier, status: 'active', renewalTier: tier }),
        userId,
        store: 'apple',
        checkedAt: new Date().toISOString(),
      });
    },

    async setTrialMessagesUsed(userId, usedCount) {
      await database
        .insert(allowanceUsage)
        .values({ ...getTrialUsageKey(userId), usedCount })
        .onConflictDoUpdate({
          target: [allowanceUsage.userId, allowanceUsage.allowance, allowanceUsage.period],
          set: { usedCount },
        });
    },
  };
}
