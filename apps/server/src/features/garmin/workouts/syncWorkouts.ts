import { type Change, hasEffect } from '@workout-meal-log/domain/changes';
import type { GarminLinkError } from '@workout-meal-log/domain/garmin';
import { differenceBy } from 'es-toolkit';

import type { QueryExecutor } from '../../../database/connection';
import { enqueueJobs } from '../../../jobs/jobQueue';
import { isGarminError } from '../../../services/GarminServices';
import type { ServerServices } from '../../../services/ServerServices';
import { readLinkRow, updateLink } from '../link/linkQueries';
import { runLinkTask } from '../link/runLinkTask';
import { readUpcomingWorkouts } from './readUpcomingWorkouts';
import { removeWorkout, sendWorkout } from './sendWorkout';
import { readSentWorkouts } from './sentWorkoutQueries';

/** A `CommitHandler`. A commit that changes no planned workout costs no query. */
export async function queueGarminSync(
  transaction: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<void> {
  if (!changes.some((change) => change.entity === 'plannedWorkout' && hasEffect(change))) return;

  const link = await readLinkRow(transaction, userId);
  if (link?.allowsSendingWorkouts) await enqueueJobs(transaction, 'syncGarminWorkouts', [userId]);
}

/**
 * Makes the user's Garmin calendar equal to their open planned workouts, or empties it without
 * their consent. It compares states, so it covers every kind of edit, in any order.
 */
export function syncWorkouts(services: ServerServices, userId: string): Promise<void> {
  return runLinkTask(services, userId, async (session) => {
    const { connection, link } = session;
    if (!link.permissions.includes('WORKOUT_IMPORT')) return;

    const now = services.getNow();
    const sentWorkouts = await readSentWorkouts(connection, userId);
    const workouts = link.allowsSendingWorkouts
      ? await readUpcomingWorkouts(connection, userId, now)
      : [];

    const obsoleteWorkouts = differenceBy(sentWorkouts, workouts, ({ plannedId }) => plannedId);
    for (const sent of obsoleteWorkouts) await removeWorkout(session, sent);

    let linkError: GarminLinkError | null = null;
    for (const workout of workouts) {
      const sent = sentWorkouts.find(({ plannedId }) => plannedId === workout.plannedId);
      try {
        await sendWorkout(session, workout, sent);
      } catch (error) {
        if (!isGarminError(error, 'invalidRequest')) throw error;
        services.logger.warn({ error }, 'Garmin rejected a workout');
        linkError = 'workoutRejected';
      }
    }
    await updateLink(connection, userId, { error: linkError, lastSyncedAt: now });
  });
}
