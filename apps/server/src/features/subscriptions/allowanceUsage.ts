import { and, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../database/connection';
import { allowanceUsage } from '../../database/tables/subscriptions';

/** Identifies one counter. */
export type UsageKey = Omit<typeof allowanceUsage.$inferSelect, 'usedCount'>;

export function getTrialUsageKey(userId: string): UsageKey {
  return { userId, allowance: 'coachMessage', period: 'lifetime' };
}

function matchUsageKey({ userId, allowance, period }: UsageKey): SQL | undefined {
  return and(
    eq(allowanceUsage.userId, userId),
    eq(allowanceUsage.allowance, allowance),
    eq(allowanceUsage.period, period),
  );
}

export async function readUsedCount(database: QueryExecutor, key: UsageKey): Promise<number> {
  const [usage] = await database.select().from(allowanceUsage).where(matchUsageKey(key));
  return usage?.usedCount ?? 0;
}

/** Returns `false` at `limit`. One statement checks and counts, so it is atomic across servers. */
export async function incrementUsedCount(
  database: QueryExecutor,
  key: UsageKey,
  limit: number,
): Promise<boolean> {
  const updatedRows = await database
    .insert(allowanceUsage)
    .values({ ...key, usedCount: 1 })
    .onConflictDoUpdate({
      target: [allowanceUsage.userId, allowanceUsage.allowance, allowanceUsage.period],
      set: { usedCount: sql`${allowanceUsage.usedCount} + 1` },
      setWhere: lt(allowanceUsage.usedCount, limit),
    })
    .returning();
  return updatedRows.length > 0;
}
