import { hash, randomBytes } from 'node:crypto';

import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { and, eq } from 'drizzle-orm';

import { garminAuthorizations } from '../../../database/tables/garmin';
import { ApiError } from '../../../http/errors';
import type { ServerServices } from '../../../services/ServerServices';
import { requireGarminClient } from './garminSession';

const AUTHORIZATION_LIFETIME_MS = 15 * MS_PER_MINUTE;
const SECRET_SIZE_BYTES = 32;

function createSecret(): string {
  return randomBytes(SECRET_SIZE_BYTES).toString('base64url');
}

/** Replaces the user's pending authorization, and returns the URL of Garmin's consent page. */
export async function startAuthorization(
  services: ServerServices,
  userId: string,
): Promise<string> {
  const { database, config, getNow } = services;
  const garmin = requireGarminClient(services);
  const state = createSecret();
  const codeVerifier = createSecret();

  const authorization = {
    userId,
    stateHash: hash('sha256', state),
    encryptedCodeVerifier: await symmetricEncrypt({ key: config.authSecret, data: codeVerifier }),
    expiresAt: new Date(Date.parse(getNow()) + AUTHORIZATION_LIFETIME_MS).toISOString(),
  };
  await database
    .insert(garminAuthorizations)
    .values(authorization)
    .onConflictDoUpdate({ target: garminAuthorizations.userId, set: authorization });

  const codeChallenge = hash('sha256', codeVerifier, 'base64url');
  return garmin.getAuthorizationUrl({ state, codeChallenge });
}

/**
 * Returns the PKCE verifier once, and only to the user who started the authorization. A consent
 * page that is passed on to someone else therefore cannot link their Garmin account to the sender.
 */
export async function consumeAuthorization(
  { database, config, getNow }: ServerServices,
  userId: string,
  state: string,
): Promise<string> {
  const [authorization] = await database
    .delete(garminAuthorizations)
    .where(
      and(
        eq(garminAuthorizations.userId, userId),
        eq(garminAuthorizations.stateHash, hash('sha256', state)),
      ),
    )
    .returning();
  if (!authorization || authorization.expiresAt <= getNow()) {
    throw new ApiError('garminLinkFailed', 'state is not a pending authorization of this account');
  }
  return symmetricDecrypt({ key: config.authSecret, data: authorization.encryptedCodeVerifier });
}
