import { createHmac, timingSafeEqual } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';

import { cacheStatement } from '../../database/statements';
import { sessions } from '../../database/tables/auth';
import type { ServerServices } from '../../services/ServerServices';

// better-auth appends the base64 HMAC-SHA256 of a session token to it.
const SIGNED_BEARER_TOKEN = /^Bearer (\w+)\.([\w+/]{43}=)$/;

const getActiveSessionSelect = cacheStatement((executor) =>
  executor
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(
      and(
        eq(sessions.token, sql.placeholder('token')),
        gt(sessions.expiresAt, sql`now()`),
        gt(sessions.updatedAt, sql`now() - interval '1 day'`),
      ),
    ),
);

/**
 * Returns the user id of a valid session that was renewed within a day. It spares most requests
 * better-auth's `getSession`, which costs as much as a push and renews a session once a day.
 */
export async function findActiveSessionUserId(
  { config, database }: Pick<ServerServices, 'config' | 'database'>,
  authorizationHeader = '',
): Promise<string | null> {
  const [, token, signature] = SIGNED_BEARER_TOKEN.exec(authorizationHeader) ?? [];
  if (token === undefined || signature === undefined) return null;

  const expectedSignature = createHmac('sha256', config.authSecret).update(token).digest();
  if (!timingSafeEqual(Buffer.from(signature, 'base64'), expectedSignature)) return null;

  const [session] = await getActiveSessionSelect(database).execute({ token });
  return session?.userId ?? null;
}
