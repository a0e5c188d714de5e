import { errors, jwtVerify } from 'jose';

import type { ServerServices } from '../../services/ServerServices';

export const APPLE_ISSUER = 'https://appleid.apple.com';

// better-auth requires an address for every user. The .invalid domain never receives mail.
const PLACEHOLDER_EMAIL_SUFFIX = '@apple-account.invalid';

export async function verifyAppleIdentityToken(
  identityToken: string,
  nonce: string | undefined,
  { appleKeys, config, logger }: ServerServices,
): Promise<boolean> {
  try {
    const { payload } = await jwtVerify(identityToken, appleKeys, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: config.appleBundleId,
      requiredClaims: ['exp', 'sub', 'nonce'],
    });
    return payload.nonce === nonce;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    logger.warn({ code: error.code }, 'Apple identity token refused');
    return false;
  }
}

/** Managed Apple accounts can have no email claim. */
export function getAppleAccountEmail(profile: { sub: string; email?: string | null }): string {
  return profile.email ?? `${profile.sub}${PLACEHOLDER_EMAIL_SUFFIX}`;
}

export function isPlaceholderEmail(email: string): boolean {
  return email.endsWith(PLACEHOLDER_EMAIL_SUFFIX);
}
