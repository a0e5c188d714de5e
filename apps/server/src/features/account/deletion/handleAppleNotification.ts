import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { accounts, sessions, users } from '../../../database/tables/auth';
import { ApiError } from '../../../http/errors';
import type { ServerServices } from '../../../services/ServerServices';
import { isPlaceholderEmail, matchAppleAccount, verifyAppleToken } from '../../auth';
import { deleteAccount } from './deleteAccount';

// Apple has used both spellings.
const DELETION_EVENT_TYPES = ['account-delete', 'account-deleted'];
const REVOCATION_EVENT_TYPES = ['consent-revoked', ...DELETION_EVENT_TYPES];
const RELAY_EMAIL_SUFFIXES = ['@privaterelay.appleid.com', '@private.icloud.com'];

const claimsSchema = z.object({ iat: z.number(), events: z.string() });
const eventSchema = z.object({ type: z.string(), sub: z.string() });

function receivesMailWithoutApple(email: string): boolean {
  const isRelayEmail = RELAY_EMAIL_SUFFIXES.some((suffix) => email.endsWith(suffix));
  return !isRelayEmail && !isPlaceholderEmail(email);
}

/**
 * Ends the sessions of a user who has stopped using Sign in with Apple. When the Apple account
 * itself is deleted and no email code can reach the user, nobody could ever delete their data, so
 * it is deleted now.
 */
export async function handleAppleNotification(
  services: ServerServices,
  signedPayload: string,
): Promise<void> {
  const { database } = services;
  const claims = await verifyAppleToken(signedPayload, ['iat', 'events'], services);
  if (!claims) throw new ApiError('unauthorized', 'payload is not a notification signed by Apple');

  const { iat: issuedAtSec, events } = claimsSchema.parse(claims);
  const event = eventSchema.parse(JSON.parse(events));
  if (!REVOCATION_EVENT_TYPES.includes(event.type)) return;

  const [user] = await database
    .select({ id: users.id, email: users.email, lastSignInAt: accounts.updatedAt })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(matchAppleAccount(event.sub));
  // A late or replayed notification must not undo a newer sign-in.
  if (!user || Math.floor(user.lastSignInAt.getTime() / MS_PER_SECOND) > issuedAtSec) return;

  if (DELETION_EVENT_TYPES.includes(event.type) && !receivesMailWithoutApple(user.email)) {
    await deleteAccount(services, user.id);
    return;
  }
  // The row stays, so that signing in with Apple again opens the same account.
  await database.update(accounts).set({ refreshToken: null }).where(matchAppleAccount(event.sub));
  await database.delete(sessions).where(eq(sessions.userId, user.id));
}
