import type { Session } from '@workout-meal-log/domain/api';
import { isAPIError } from 'better-auth/api';
import { invariant } from 'es-toolkit';

import { ApiError } from '../../http/errors';
import { isPlaceholderEmail } from './appleIdentity';
import type { Auth } from './createAuth';

const MIN_SERVER_ERROR_STATUS = 500;

function translateRefusal(error: unknown): never {
  if (isAPIError(error) && error.statusCode < MIN_SERVER_ERROR_STATUS) {
    throw new ApiError('signInFailed', error.message);
  }
  throw error;
}

/** Converts the result of a better-auth sign-in call to a `Session`, or to `signInFailed`. */
export async function completeSignIn(
  auth: Auth,
  signInResult: Promise<{ headers: Headers }>,
  signInMethod: Session['signInMethod'],
): Promise<Session> {
  const { headers } = await signInResult.catch(translateRefusal);
  // Only this header holds the signed token; the response body holds the unsigned one.
  const token = headers.get('set-auth-token');
  invariant(token, 'The sign-in result has no set-auth-token header');

  const session = await auth.api.getSession({ headers: { Authorization: `Bearer ${token}` } });
  invariant(session, 'The new session token does not resolve to a session');

  const { id, email } = session.user;
  return { token, userId: id, email: isPlaceholderEmail(email) ? null : email, signInMethod };
}
