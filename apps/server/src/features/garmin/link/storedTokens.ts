import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { z } from 'zod';

import { GarminError, type GarminTokens } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import type { LinkRow } from './linkQueries';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type StoredTokens = Pick<
  LinkRow,
  'encryptedTokens' | 'tokensIssuedAt' | 'accessTokenExpiresAt'
>;

export async function encryptTokens(
  { config, getNow }: ServerServices,
  { accessTokenLifetimeSec, ...tokenPair }: GarminTokens,
): Promise<StoredTokens> {
  const now = getNow();
  const expiresAtMs = Date.parse(now) + accessTokenLifetimeSec * MS_PER_SECOND;
  const data = JSON.stringify(tokenPair);
  return {
    encryptedTokens: await symmetricEncrypt({ key: config.authSecret, data }),
    tokensIssuedAt: now,
    accessTokenExpiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** Rejects as `unauthorized` after `AUTH_SECRET` has changed, so the user is asked to link again. */
export async function decryptTokens(
  { config }: ServerServices,
  { encryptedTokens }: StoredTokens,
): Promise<z.infer<typeof tokenPairSchema>> {
  const json = await symmetricDecrypt({ key: config.authSecret, data: encryptedTokens }).catch(
    () => {
      throw new GarminError('unauthorized', 'encryptedTokens cannot be decrypted with AUTH_SECRET');
    },
  );
  return tokenPairSchema.parse(JSON.parse(json));
}
