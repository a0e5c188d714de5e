import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

export function createAppleKeys(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys'));
}
