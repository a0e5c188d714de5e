import { without } from 'es-toolkit';

import { GarminError } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { type GarminSession, withSession } from './garminSession';
import { updateLink } from './linkQueries';

/** Stores the failure for the phone to show. Rethrows it unless only the user can resolve it. */
async function recordFailure({ connection, link }: GarminSession, error: unknown): Promise<void> {
  if (!(error instanceof GarminError)) throw error;

  switch (error.reason) {
    case 'unauthorized':
      return updateLink(connection, link.userId, { error: 'authorizationExpired' });
    case 'permissionMissing': {
      // Activities arrive by webhook, so only the workout requests need a permission.
      const permissions = without(link.permissions, 'WORKOUT_IMPORT');
      return updateLink(connection, link.userId, { permissions, error: null });
    }
    case 'rateLimited':
      await updateLink(connection, link.userId, { error: 'rateLimited' });
      throw error;
    default:
      await updateLink(connection, link.userId, { error: 'unavailable' });
      throw error;
  }
}

/** Runs `task` for a link that has not expired. A rejection means that a retry may succeed. */
export function runLinkTask(
  services: ServerServices,
  userId: string,
  task: (session: GarminSession) => Promise<void>,
): Promise<void> {
  return withSession(services, userId, async (session) => {
    if (session.link.error === 'authorizationExpired') return;
    await task(session).catch((error: unknown) => recordFailure(session, error));
  });
}
