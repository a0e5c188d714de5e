import { hash } from 'node:crypto';

import { eq, like, or } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database, QueryExecutor } from '../../../database/connection';
import { accounts, users, verifications } from '../../../database/tables/auth';
import { deletedAccounts } from '../../../database/tables/deletedAccounts';
import { deleteRateLimitCounters } from '../../../http/rateLimiter';
import { deleteJobs, enqueueJobs } from '../../../jobs/jobQueue';
import type { JobHandler } from '../../../jobs/jobWorkers';
import type { ServerServices } from '../../../services/ServerServices';
import { revokeAppleRefreshToken } from '../../auth';
import { disconnectGarmin } from '../../garmin';

function hashUserId(userId: string): string {
  return hash('sha256', userId);
}

async function readEncryptedAppleTokens(
  executor: QueryExecutor,
  userId: string,
): Promise<string[]> {
  const rows = await executor.select().from(accounts).where(eq(accounts.userId, userId));
  return compact(rows.map(({ refreshToken }) => refreshToken));
}

/** Deletes the rows that no foreign key ties to the user. Every other table cascades. */
async function deleteUnlinkedRows(
  executor: QueryExecutor,
  { id, email }: typeof users.$inferSelect,
): Promise<void> {
  await executor.delete(verifications).where(
    or(
      eq(verifications.identifier, `sign-in-otp-${email}`),
      // better-auth stores an OAuth authorization code with its user inside a JSON value.
      like(verifications.value, `%${id}%`),
    ),
  );
  await deleteJobs(executor, id);
  await deleteRateLimitCounters(executor, id);
  await deleteRateLimitCounters(executor, email);
}

/** Deletes everything that the server holds about the user. A repeated call does nothing. */
export async function deleteAccount(services: ServerServices, userId: string): Promise<void> {
  await disconnectGarmin(services, userId);

  await services.database.transaction(async (transaction) => {
    const appleTokens = await readEncryptedAppleTokens(transaction, userId);
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;

    await deleteUnlinkedRows(transaction, user);
    await transaction.insert(deletedAccounts).values({ userIdHash: hashUserId(userId) });
    await enqueueJobs(transaction, 'revokeAppleToken', appleTokens);
    // Inside the transaction: without the user's row, nothing would lead to leftover photos.
    await services.photoStore.deleteUserPhotos(userId);
  });
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
  const isSameUser = eq(deletedAccounts.userIdHash, hashUserId(userId));
  return (await database.$count(deletedAccounts, isSameUser)) > 0;
}

/** The key of the job is the encrypted token, so a revocation that waits names no user. */
export function createAccountJobHandlers(services: ServerServices): JobHandler[] {
  return [{ name: 'revokeAppleToken', run: (key) => revokeAppleRefreshToken(services, key) }];
}
