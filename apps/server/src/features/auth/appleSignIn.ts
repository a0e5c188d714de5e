import { randomUUID } from 'node:crypto';

import type { AppleSignInRequest, Session } from '@workout-meal-log/domain/api';
import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { storeAppleRefreshToken } from './appleTokens';
import { completeSignIn } from './completeSignIn';
import type { Auth } from './createAuth';

const NONCE_LIFETIME_MS = 10 * MS_PER_MINUTE;

function getNonceIdentifier(nonce: string): string {
  return `apple-nonce-${nonce}`;
}

/** Issues the single-use value that Apple embeds in the identity token, which prevents a replay. */
export async function createAppleNonce(auth: Auth): Promise<string> {
  const { internalAdapter } = await auth.$context;
  const nonce = randomUUID();
  await internalAdapter.createVerificationValue({
    identifier: getNonceIdentifier(nonce),
    value: '',
    expiresAt: new Date(Date.now() + NONCE_LIFETIME_MS),
  });
  return nonce;
}

export async function signInWithApple(
  auth: Auth,
  { identityToken, authorizationCode, nonce }: AppleSignInRequest,
  services: ServerServices,
): Promise<Session> {
  const { internalAdapter } = await auth.$context;
  const verification = await internalAdapter.consumeVerificationValue(getNonceIdentifier(nonce));
  if (!verification) throw new ApiError('signInFailed', 'nonce is unknown, used or expired');

  const signInResult = auth.api.signInSocial({
    body: { provider: 'apple', idToken: { token: identityToken, nonce } },
    returnHeaders: true,
  });
  const session = await completeSignIn(auth, signInResult, 'apple');
  await storeAppleRefreshToken(services, session.userId, authorizationCode);
  return session;
}
