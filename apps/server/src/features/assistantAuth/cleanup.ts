import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { and, eq, inArray, isNotNull, lt, notExists } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { sessions } from '../../database/tables/auth';
import { oauthAccessTokens, oauthClients, oauthRefreshTokens } from '../../database/tables/oauth';

export const TOKEN_TABLES = [oauthAccessTokens, oauthRefreshTokens];

// An assistant reuses its registration when its user tries again or links again after Revoke.
const UNUSED_CLIENT_RETENTION_MS = 7 * MS_PER_DAY;

export async function deleteExpiredTokens(database: Database): Promise<void> {
  for (const tokens of TOKEN_TABLES) {
    await database.delete(tokens).where(lt(tokens.expiresAt, new Date()));
  }
}

/** Anyone can register a client, so those that hold no token must not accumulate. */
export async function deleteUnusedClients(database: Database): Promise<void> {
  const retentionStart = new Date(Date.now() - UNUSED_CLIENT_RETENTION_MS);
  const noTokenConditions = TOKEN_TABLES.map((tokens) =>
    notExists(database.select().from(tokens).where(eq(tokens.clientId, oauthClients.clientId))),
  );
  await database
    .delete(oauthClients)
    .where(and(lt(oauthClients.updatedAt, retentionStart), ...noTokenConditions));
}

/**
 * The provider ends an access token when the short session of its consent expires. Deleting the
 * session once its code is redeemed detaches the tokens, which then last their own lifetime.
 */
export async function deleteRedeemedSessions(database: Database): Promise<void> {
  const redeemedSessionIds = database
    .select({ id: oauthAccessTokens.sessionId })
    .from(oauthAccessTokens)
    .where(isNotNull(oauthAccessTokens.sessionId));
  await database.delete(sessions).where(inArray(sessions.id, redeemedSessionIds));
}
