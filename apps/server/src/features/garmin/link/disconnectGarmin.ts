import { GarminError } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { removeFromGarmin } from '../workouts/sendWorkout';
import { readSentWorkouts } from '../workouts/sentWorkoutQueries';
import { createSession, type GarminSession, withLinkLock } from './garminSession';
import { deleteLink, readLinkRow } from './linkQueries';

/** Removes the sent workouts and the registration at Garmin. A failure there is only logged. */
export async function revokeAccess(
  { logger }: ServerServices,
  { connection, link, callApi }: GarminSession,
): Promise<void> {
  function logFailure(error: unknown): void {
    if (!(error instanceof GarminError)) throw error;
    logger.warn({ error }, 'Garmin revocation incomplete');
  }

  const sentWorkouts = await readSentWorkouts(connection, link.userId);
  await callApi(async (api) => {
    // Concurrent, because the user is waiting.
    await Promise.all(sentWorkouts.map((sent) => removeFromGarmin(api, sent).catch(logFailure)));
    await api.deleteRegistration();
  }).catch(logFailure);
}

/**
 * Revokes this server's access at Garmin, and deletes the user's tokens, consents, jobs and stored
 * webhooks. Succeeds also when Garmin is unreachable, is not configured or was never linked.
 */
export function disconnectGarmin(services: ServerServices, userId: string): Promise<void> {
  return withLinkLock(services, userId, async (connection) => {
    const link = await readLinkRow(connection, userId);
    if (link) await revokeAccess(services, createSession(services, connection, link));
    await deleteLink(connection, userId);
  });
}
