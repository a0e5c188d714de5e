import type { Receipt, StoreName } from '@workout-meal-log/domain/api';
import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { users } from '../../database/tables/auth';
import { subscriptions } from '../../database/tables/subscriptions';
import type { ServerServices } from '../../services/ServerServices';
import type { StoreSubscription } from '../../services/StoreServices';
import { callStore } from './callStore';

type SubscriptionRow = typeof subscriptions.$inferSelect;

async function findUserId(database: Database, purchaserId: string | null): Promise<string | null> {
  // Google Play accepts any text as an account id, and PostgreSQL refuses a malformed UUID.
  const { data: userId } = z.uuid().safeParse(purchaserId);
  if (userId === undefined) return null;
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return user?.id ?? null;
}

async function findStoredOwnerId(
  database: Database,
  store: StoreName,
  { id, replacedId }: StoreSubscription,
): Promise<string | null> {
  const [row] = await database
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(
      and(eq(subscriptions.store, store), inArray(subscriptions.id, compact([id, replacedId]))),
    )
    .orderBy(desc(subscriptions.expiresAt));
  return row?.userId ?? null;
}

async function saveSubscription(database: Database, row: SubscriptionRow): Promise<void> {
  await database
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.id],
      set: row,
      setWhere: lte(subscriptions.checkedAt, row.checkedAt),
    });
}

/**
 * Stores the state that the store reports now, never the state in a receipt or notification, so
 * their order and repetition have no effect. Returns the owner's id; `null` if nothing was stored.
 *
 * `claimantId` becomes the owner only of a subscription that no existing account owns, as after
 * an offer code or the deletion of an account.
 */
export async function syncSubscription(
  services: ServerServices,
  { store, purchaseToken }: Receipt,
  claimantId: string | null,
): Promise<string | null> {
  const { database } = services;
  const checkedAt = new Date().toISOString();
  const subscription = await callStore(services, store, (verifier) =>
    verifier.fetchSubscription(purchaseToken),
  );
  if (!subscription) return null;

  const { purchaserId, acknowledge, ...state } = subscription;
  const userId =
    (await findUserId(database, purchaserId)) ??
    (await findStoredOwnerId(database, store, subscription)) ??
    claimantId;
  if (userId === null) return null;

  await saveSubscription(database, { ...state, store, userId, checkedAt });
  if (acknowledge) await callStore(services, store, acknowledge);
  return userId;
}
