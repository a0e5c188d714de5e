import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { subscriptions } from '../database/tables/subscriptions';
import type { Entitlements } from '../services/Entitlements';

export function createDatabaseEntitlements(database: Database): Entitlements {
  return {
    async getTier(userId) {
      const [subscription] = await database
        .select({ tier: subscriptions.tier })
        .from(subscriptions)
        .where(and(eq(subscriptions.userId, userId), gt(subscriptions.expiresAt, sql`now()`)));
      return subscription?.tier ?? 'free';
    },
  };
}
