import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { invariant } from 'es-toolkit';

import { accounts } from '../../database/tables/auth';
import type { ServerServices } from '../../services/ServerServices';

export function matchAppleAccount(appleUserId: string): SQL | undefined {
  return and(eq(accounts.providerId, 'apple'), eq(accounts.accountId, appleUserId));
}

/**
 * Stores the refresh token that account deletion revokes. A failure does not fail the sign-in,
 * which the identity token has already proven; the next sign-in brings a new code.
 */
export async function storeAppleRefreshToken(
  { appleTokenClient, config, database, logger }: ServerServices,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  if (!appleTokenClient) return;
  try {
    const { appleUserId, refreshToken } = await appleTokenClient.exchangeCode(authorizationCode);
    await database
      .update(accounts)
      .set({ refreshToken: await symmetricEncrypt({ key: config.authSecret, data: refreshToken }) })
      .where(and(eq(accounts.userId, userId), matchAppleAccount(appleUserId)));
  } catch (error) {
    logger.error({ error }, 'Apple refresh token not stored');
  }
}

export async function revokeAppleRefreshToken(
  { appleTokenClient, config }: ServerServices,
  encryptedToken: string,
): Promise<void> {
  invariant(appleTokenClient, 'Revoking an Apple token needs the APPLE_SIGN_IN_* variables');
  const refreshToken = await symmetricDecrypt({ key: config.authSecret, data: encryptedToken });
  await appleTokenClient.revokeToken(refreshToken);
}
