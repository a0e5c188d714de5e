import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import { and, eq, exists, gt, isNull, or } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Database, QueryExecutor } from '../../database/connection';
import { oauthClients, oauthConsents } from '../../database/tables/oauth';
import type { ServerServices } from '../../services/ServerServices';
import { getRedirectHost } from './addresses';
import type { Grant } from './authorizationServer';
import { TOKEN_TABLES } from './cleanup';

/** Lists the assistants that hold a usable token for the user, in the order of linking. */
export async function listLinkedAssistants(
  database: QueryExecutor,
  userId: string,
): Promise<LinkedAssistant[]> {
  const usableTokenConditions = TOKEN_TABLES.map((tokens) => {
    const isUsable = and(
      eq(tokens.userId, userId),
      eq(tokens.clientId, oauthConsents.clientId),
      isNull(tokens.revoked),
      gt(tokens.expiresAt, new Date()),
    );
    return exists(database.select().from(tokens).where(isUsable));
  });
  const rows = await database
    .select({ consent: oauthConsents, client: oauthClients })
    .from(oauthConsents)
    .innerJoin(oauthClients, eq(oauthClients.clientId, oauthConsents.clientId))
    .where(and(eq(oauthConsents.userId, userId), or(...usableTokenConditions)))
    .orderBy(oauthConsents.createdAt, oauthClients.name);

  return rows.map(({ consent, client }) => ({
    id: consent.id,
    name: client.name,
    redirectHosts: uniq(client.redirectUris.map(getRedirectHost)),
    linkedAt: consent.updatedAt.toISOString(),
    lastUsedAt: consent.lastUsedAt,
  }));
}

/**
 * Returns `false` when the link no longer exists. That refuses a token which a pending
 * authorization code or a concurrent refresh produced after Revoke.
 */
export async function recordAssistantUse(
  { database, getNow }: ServerServices,
  { userId, clientId }: Grant,
): Promise<boolean> {
  const { rowCount } = await database
    .update(oauthConsents)
    .set({ lastUsedAt: getNow() })
    .where(and(eq(oauthConsents.userId, userId), eq(oauthConsents.clientId, clientId)));
  return rowCount === 1;
}

/** Does nothing for an unknown `assistantId`, so that the phone can retry. */
export async function revokeAssistant(
  database: Database,
  userId: string,
  assistantId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [consent] = await transaction
      .delete(oauthConsents)
      .where(and(eq(oauthConsents.userId, userId), eq(oauthConsents.id, assistantId)))
      .returning({ clientId: oauthConsents.clientId });
    if (!consent) return;

    // The provider's own endpoint for deleting a consent would leave these valid.
    for (const tokens of TOKEN_TABLES) {
      await transaction
        .delete(tokens)
        .where(and(eq(tokens.userId, userId), eq(tokens.clientId, consent.clientId)));
    }
    // Starts the retention period of the now unused client.
    await transaction
      .update(oauthClients)
      .set({ updatedAt: new Date() })
      .where(eq(oauthClients.clientId, consent.clientId));
  });
}
