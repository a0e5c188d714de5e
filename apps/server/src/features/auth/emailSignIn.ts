import {
  type EmailSignInRequest,
  type Session,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@workout-meal-log/domain/api';
import { isAPIError } from 'better-auth/api';
import { retry } from 'es-toolkit';

import { ApiError } from '../../http/errors';
import type { Mail } from '../../services/Mailer';
import type { ServerServices } from '../../services/ServerServices';
import { completeSignIn } from './completeSignIn';
import type { Auth } from './createAuth';

const MAX_CODE_RETRY_COUNT = 5;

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

export function createSignInCode(auth: Auth, email: string): Promise<string> {
  // better-auth fails when a concurrent request for the same address replaces the new code.
  return retry(() => auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } }), {
    retries: MAX_CODE_RETRY_COUNT,
    shouldRetry: isAPIError,
  });
}

export async function sendSignInCode(
  auth: Auth,
  email: string,
  { mailer, logger }: ServerServices,
): Promise<void> {
  const code = await createSignInCode(auth, email);
  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    logger.error({ error }, 'sign-in code not sent');
    throw new ApiError('mailUnavailable', 'The mail server did not accept the sign-in code');
  }
}

/** Creates the account at the first sign-in of `email`. */
export function signInWithEmailCode(
  auth: Auth,
  { email, code }: EmailSignInRequest,
): Promise<Session> {
  const signInResult = auth.api.signInEmailOTP({ body: { email, otp: code }, returnHeaders: true });
  return completeSignIn(auth, signInResult, 'email');
}
