import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { eq, lt, type SQL } from 'drizzle-orm';

import { garminLinks } from '../../../database/tables/garmin';
import { enqueueJobs } from '../../../jobs/jobQueue';
import { isGarminError } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { withSession } from './garminSession';
import { deleteLink, updateLink } from './linkQueries';
import { runLinkTask } from './runLinkTask';

// A refresh token lasts about 90 days.
const MAX_TOKEN_AGE_MS = 30 * MS_PER_DAY;

/** Asks Garmin for the user's permissions, which also rotates expired tokens, and queues a sync. */
export function checkLink(services: ServerServices, userId: string): Promise<void> {
  return runLinkTask(services, userId, async ({ connection, callApi }) => {
    const permissions = await callApi((api) => api.fetchPermissions());
    await updateLink(connection, userId, {
      permissions,
      error: null,
      lastSyncedAt: services.getNow(),
    });
    await enqueueJobs(connection, 'syncGarminWorkouts', [userId]);
  });
}

/** A deregistration can arrive after the user has linked again, so Garmin must confirm it. */
export function confirmDeregistration(services: ServerServices, userId: string): Promise<void> {
  return withSession(services, userId, async ({ connection, callApi }) => {
    try {
      await callApi((api) => api.fetchUserId());
    } catch (error) {
      if (!isGarminError(error, 'unauthorized', 'permissionMissing')) throw error;
      await deleteLink(connection, userId);
    }
  });
}

/** Keeps idle links from expiring, and moves each calendar's window on by a day. */
export async function maintainLinks({ database, getNow }: ServerServices): Promise<void> {
  async function readUserIds(condition: SQL): Promise<string[]> {
    const links = await database
      .select({ userId: garminLinks.userId })
      .from(garminLinks)
      .where(condition);
    return links.map(({ userId }) => userId);
  }

  const idleBefore = new Date(Date.parse(getNow()) - MAX_TOKEN_AGE_MS).toISOString();
  const idleUserIds = await readUserIds(lt(garminLinks.tokensIssuedAt, idleBefore));
  await enqueueJobs(database, 'checkGarminLink', idleUserIds);

  const sendingUserIds = await readUserIds(eq(garminLinks.allowsSendingWorkouts, true));
  await enqueueJobs(database, 'syncGarminWorkouts', sendingUserIds);
}
