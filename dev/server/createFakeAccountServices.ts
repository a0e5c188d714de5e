import type { AccountServices } from '@workout-meal-log/server/src/services/AccountServices';
import { asyncNoop } from 'es-toolkit';
import { decodeJwt } from 'jose';

/** The fake Apple sign-in passes its identity token as the authorization code. */
export function createFakeAccountServices(): AccountServices {
  return {
    appleTokenClient: {
      async exchangeCode(identityToken) {
        const appleUserId = String(decodeJwt(identityToken).sub);
        return { appleUserId, refreshToken: `refresh-${appleUserId}` };
      },
      revokeToken: asyncNoop,
    },
  };
}
