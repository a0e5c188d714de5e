import type { GarminLinkRequest } from '@workout-meal-log/domain/garmin';
import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../../database/connection';
import { garminLinks } from '../../../database/tables/garmin';
import { ApiError } from '../../../http/errors';
import { enqueueJobs } from '../../../jobs/jobQueue';
import { type GarminTokens, isGarminError } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { consumeAuthorization } from './authorization';
import { revokeAccess } from './disconnectGarmin';
import { createSession, requireGarminClient, withLinkLock } from './garminSession';
import { deleteLink, readLinkRow } from './linkQueries';
import { encryptTokens } from './storedTokens';

async function exchangeCode(
  services: ServerServices,
  userId: string,
  { code, state }: GarminLinkRequest,
): Promise<GarminTokens> {
  const codeVerifier = await consumeAuthorization(services, userId, state);
  try {
    return await requireGarminClient(services).exchangeCode({ code, codeVerifier });
  } catch (error) {
    if (!isGarminError(error, 'unauthorized')) throw error;
    throw new ApiError('garminLinkFailed', 'Garmin did not accept the authorization code');
  }
}

/** Links are one to one, because a webhook names only the Garmin account. The newest approval wins. */
async function deleteConflictingLinks(
  services: ServerServices,
  connection: QueryExecutor,
  { userId, garminUserId }: { userId: string; garminUserId: string },
): Promise<void> {
  const ownLink = await readLinkRow(connection, userId);
  if (ownLink?.garminUserId === garminUserId) return;

  if (ownLink) await revokeAccess(services, createSession(services, connection, ownLink));
  await deleteLink(connection, userId);

  const [otherLink] = await connection
    .select({ userId: garminLinks.userId })
    .from(garminLinks)
    .where(eq(garminLinks.garminUserId, garminUserId));
  if (otherLink) await deleteLink(connection, otherLink.userId);
}

/** Completes an authorization. Linking the same Garmin account again keeps its sent workouts. */
export async function linkGarmin(
  services: ServerServices,
  userId: string,
  request: GarminLinkRequest,
): Promise<void> {
  const tokens = await exchangeCode(services, userId, request);
  const api = requireGarminClient(services).createUserApi(tokens.accessToken);
  const [garminUserId, permissions] = await Promise.all([
    api.fetchUserId(),
    api.fetchPermissions(),
  ]);
  const storedTokens = await encryptTokens(services, tokens);
  const link = {
    userId,
    garminUserId,
    permissions,
    error: null,
    ...storedTokens,
    ...request.consents,
  };

  await withLinkLock(services, userId, async (connection) => {
    await deleteConflictingLinks(services, connection, link);
    await connection
      .insert(garminLinks)
      .values(link)
      .onConflictDoUpdate({ target: garminLinks.userId, set: link });
    await enqueueJobs(connection, 'syncGarminWorkouts', [userId]);
  });
}
