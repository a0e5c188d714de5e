import { errors, type JWTPayload, jwtVerify } from 'jose';

import type { ServerServices } from '../../services/ServerServices';

export const APPLE_ISSUER = 'https://appleid.apple.com';

// better-auth requires an address for every user. The .invalid domain never receives mail.
const PLACEHOLDER_EMAIL_SUFFIX = '@apple-account.invalid';

/** Returns the claims of a token that Apple signed for this app, and `null` for any other. */
export async function verifyAppleToken(
  token: string,
  requiredClaims: string[],
  { appleKeys, config, logger }: ServerServices,
): Promise<JWTPayload | null> {
  try {
    const { payload } = await jwtVerify(token, appleKeys, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: config.appleBundleId,
      requiredClaims,
    });
    return payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    logger.warn({ code: error.code }, 'Apple token refused');
    return null;
  }
}

export async function verifyAppleIdentityToken(
  identityToken: string,
  nonce: string | undefined,
  services: ServerServices,
): Promise<boolean> {
  const claims = await verifyAppleToken(identityToken, ['exp', 'sub', 'nonce'], services);
  return claims !== null && claims.nonce === nonce;
}

/** Managed Apple accounts can have no email claim. */
export function getAppleAccountEmail(profile: { sub: string; email?: string | null }): string {
  return profile.email ?? `${profile.sub}${PLACEHOLDER_EMAIL_SUFFIX}`;
}

export function isPlaceholderEmail(email: string): boolean {
  return email.endsWith(PLACEHOLDER_EMAIL_SUFFIX);
}
