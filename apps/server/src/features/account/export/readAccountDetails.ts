import { eq, getTableColumns } from 'drizzle-orm';
import { invariant, pick } from 'es-toolkit';

import { accounts, users } from '../../../database/tables/auth';
import { garminLinks } from '../../../database/tables/garmin';
import { allowanceUsage, subscriptions } from '../../../database/tables/subscriptions';
import { listLinkedAssistants } from '../../assistantAuth';
import { isPlaceholderEmail } from '../../auth';
import type { RowOwner } from './streamRows';

// These tables also hold tokens, so each exported column is named.
const SIGN_IN_COLUMNS = pick(getTableColumns(accounts), ['providerId', 'accountId', 'createdAt']);
const GARMIN_COLUMNS = pick(getTableColumns(garminLinks), [
  'garminUserId',
  'permissions',
  'allowsSendingWorkouts',
  'allowsAiAccess',
  'deviceName',
  'lastSyncedAt',
]);
const SUBSCRIPTION_COLUMNS = pick(getTableColumns(subscriptions), [
  'store',
  'tier',
  'status',
  'expiresAt',
  'renewalTier',
]);
const USAGE_COLUMNS = pick(getTableColumns(allowanceUsage), ['allowance', 'period', 'usedCount']);

async function readAccount({ database, userId }: RowOwner): Promise<object> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  invariant(user, 'The user was deleted during the export');
  const email = isPlaceholderEmail(user.email) ? null : user.email;
  return { id: user.id, email, createdAt: user.createdAt };
}

async function readLinks({ database, userId }: RowOwner): Promise<object> {
  return {
    assistants: await listLinkedAssistants(database, userId),
    garmin: await database
      .select(GARMIN_COLUMNS)
      .from(garminLinks)
      .where(eq(garminLinks.userId, userId)),
    signIn: await database
      .select(SIGN_IN_COLUMNS)
      .from(accounts)
      .where(eq(accounts.userId, userId)),
  };
}

/** Reads everything about the account that is not its log or chat. The result holds no secret. */
export async function readAccountDetails(owner: RowOwner): Promise<Record<string, object>> {
  const { database, userId } = owner;
  return {
    account: await readAccount(owner),
    links: await readLinks(owner),
    subscriptions: await database
      .select(SUBSCRIPTION_COLUMNS)
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId)),
    allowanceUsage: await database
      .select(USAGE_COLUMNS)
      .from(allowanceUsage)
      .where(eq(allowanceUsage.userId, userId)),
  };
}
