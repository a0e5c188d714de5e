import { randomUUID } from 'node:crypto';

import { changeSchema } from '@workout-meal-log/domain/changes';
import {
  createWorkoutRow,
  draftExternalWorkout,
  type ExternalWorkout,
} from '@workout-meal-log/domain/externalWorkouts';
import { eq } from 'drizzle-orm';

import { commitChanges, lockUser } from '../../../database/commitChanges';
import type { QueryExecutor } from '../../../database/connection';
import { garminActivities } from '../../../database/tables/garmin';
import type { ServerServices } from '../../../services/ServerServices';
import { updateLink } from '../link/linkQueries';
import { convertActivity } from './convertActivity';
import { garminActivitySchema } from './garminActivity';
import { readNearbyLog } from './readNearbyLog';

/** Returns `null` for a record that is not to be logged. A retry would not make it valid. */
function parsePayload({ logger }: ServerServices, payload: string): ExternalWorkout | null {
  const { data: activity, error } = garminActivitySchema.safeParse(JSON.parse(payload));
  if (error) {
    logger.warn({ path: error.issues[0]?.path.join('.') }, 'Garmin activity is invalid');
    return null;
  }
  return activity.summary.isParent ? null : convertActivity(activity);
}

async function logWorkout(
  { commitHandlers, getNow }: ServerServices,
  transaction: QueryExecutor,
  userId: string,
  external: ExternalWorkout,
): Promise<void> {
  const drafts = draftExternalWorkout(external, await readNearbyLog(transaction, userId, external));
  const batch = { batchId: randomUUID(), actor: 'health', createdAt: getNow() };
  const changes = drafts.map((draft) =>
    changeSchema.parse({ ...draft, ...batch, id: randomUUID() }),
  );
  await commitChanges({ database: transaction, commitHandlers }, userId, changes);

  const deviceName = createWorkoutRow(external).sourceName;
  await updateLink(transaction, userId, { deviceName, lastSyncedAt: batch.createdAt });
}

/** Logs the user's stored activities. Each is deleted in the transaction that logs it. */
export async function importActivities(services: ServerServices, userId: string): Promise<void> {
  const { database } = services;
  const storedActivities = await database
    .select({ id: garminActivities.id })
    .from(garminActivities)
    .where(eq(garminActivities.userId, userId))
    .orderBy(garminActivities.id);

  for (const { id } of storedActivities) {
    await database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      // Finds no row if another instance has logged the activity in the meantime.
      const [activity] = await transaction
        .delete(garminActivities)
        .where(eq(garminActivities.id, id))
        .returning();
      const external = activity && parsePayload(services, activity.payload);
      if (external) await logWorkout(services, transaction, userId, external);
    });
  }
}
