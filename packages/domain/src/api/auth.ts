import { z } from 'zod';

import { idSchema } from '../fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const emailSignInRequestSchema = z.object({
  email: emailSchema,
  code: z.string().length(SIGN_IN_CODE_LENGTH),
});

export const appleNonceResponseSchema = z.object({ nonce: z.uuid() });

export const appleSignInRequestSchema = z.object({
  identityToken: z.string(),
  authorizationCode: z.string(),
  nonce: z.uuid(),
});

export const accountStatusRequestSchema = z.object({ userId: idSchema });

export const accountStatusResponseSchema = z.object({ isDeleted: z.boolean() });

export const sessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  /** `null` for an Apple account that shares no address. */
  email: z.string().nullable(),
  signInMethod: z.enum(['email', 'apple']),
});

export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type EmailSignInRequest = z.infer<typeof emailSignInRequestSchema>;
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
