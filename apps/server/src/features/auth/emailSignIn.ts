import {
  type EmailSignInRequest,
  type Session,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@workout-meal-log/domain/api';

import { withLimitedAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/errors';
import type { Mail } from '../../services/Mailer';
import type { ServerServices } from '../../services/ServerServices';
import { completeSignIn } from './completeSignIn';
import type { Auth } from './createAuth';

function buildSignInMail(email: string, code: string): Mail {
  const paragraphs = [
    `Enter ${code} in Workout Meal Log to sign in.`,
    `The code works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ];
  return {
    to: email,
    subject: `${code} is your Workout Meal Log code`,
    text: paragraphs.join('\n\n'),
  };
}

/**
 * better-auth deletes and reinserts the code of `email` both to replace it and to count a failed
 * attempt. An overlapping call would fail on the primary key, or refuse the correct code.
 */
function withCodeLock<Result>(
  database: Database,
  email: string,
  run: () => Promise<Result>,
): Promise<Result> {
  return withLimitedAdvisoryLock(database, `signInCode/${email}`, run);
}

export function createSignInCode(
  auth: Auth,
  email: string,
  { database }: ServerServices,
): Promise<string> {
  return withCodeLock(database, email, () =>
    auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } }),
  );
}

export async function sendSignInCode(
  auth: Auth,
  email: string,
  services: ServerServices,
): Promise<void> {
  const code = await createSignInCode(auth, email, services);
  try {
    await services.mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    services.logger.error({ error }, 'sign-in code not sent');
    throw new ApiError('mailUnavailable', 'The mail server did not accept the sign-in code');
  }
}

/** Creates the account at the first sign-in of `email`. */
export function signInWithEmailCode(
  auth: Auth,
  { email, code }: EmailSignInRequest,
  { database }: ServerServices,
): Promise<Session> {
  const signInResult = withCodeLock(database, email, () =>
    auth.api.signInEmailOTP({ body: { email, otp: code }, returnHeaders: true }),
  );
  return completeSignIn(auth, signInResult, 'email');
}
