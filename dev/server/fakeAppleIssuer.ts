import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { APPLE_ISSUER } from '@workout-meal-log/server/src/features/auth/appleIdentity';
import { generateKeyPair, type JWTPayload, type JWTVerifyGetKey, SignJWT } from 'jose';

const TOKEN_LIFETIME_SEC = 600;

export interface FakeAppleIssuer {
  keys: JWTVerifyGetKey;
  /** `claims` override the defaults of a valid token. */
  signIdentityToken: (claims: JWTPayload) => Promise<string>;
}

/** Signs identity tokens with a generated key, so that the server's real verification runs. */
export async function createFakeAppleIssuer(bundleId: string): Promise<FakeAppleIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return {
    keys: () => publicKey,
    signIdentityToken(claims) {
      const exp = Math.floor(Date.now() / MS_PER_SECOND) + TOKEN_LIFETIME_SEC;
      return new SignJWT({ iss: APPLE_ISSUER, aud: bundleId, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
