import { GARMIN_PERMISSIONS, type GarminLink } from '@workout-meal-log/domain/garmin';
import { and, eq, isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { QueryExecutor } from '../../../database/connection';
import {
  garminActivities,
  garminAuthorizations,
  garminLinks,
  garminWorkouts,
} from '../../../database/tables/garmin';
import { deleteJobs } from '../../../jobs/jobQueue';

export type LinkRow = typeof garminLinks.$inferSelect;

export async function readLinkRow(
  executor: QueryExecutor,
  userId: string,
): Promise<LinkRow | null> {
  const [link] = await executor.select().from(garminLinks).where(eq(garminLinks.userId, userId));
  return link ?? null;
}

/** Returns what the phone may know about the link. */
export async function readLink(
  executor: QueryExecutor,
  userId: string,
): Promise<GarminLink | null> {
  const link = await readLinkRow(executor, userId);
  if (!link) return null;

  const isScheduled = and(eq(garminWorkouts.userId, userId), isNotNull(garminWorkouts.scheduleId));
  return {
    ...pick(link, ['deviceName', 'lastSyncedAt', 'error']),
    consents: pick(link, ['allowsSendingWorkouts', 'allowsAiAccess']),
    missingPermissions: GARMIN_PERMISSIONS.filter((name) => !link.permissions.includes(name)),
    scheduledWorkoutCount: await executor.$count(garminWorkouts, isScheduled),
  };
}

export async function updateLink(
  executor: QueryExecutor,
  userId: string,
  values: Partial<LinkRow>,
): Promise<void> {
  await executor.update(garminLinks).set(values).where(eq(garminLinks.userId, userId));
}

/** Deletes the link with its jobs and stored webhooks. The workouts in the log stay. */
export function deleteLink(executor: QueryExecutor, userId: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const table of [garminLinks, garminAuthorizations, garminWorkouts, garminActivities]) {
      await transaction.delete(table).where(eq(table.userId, userId));
    }
    await deleteJobs(transaction, userId);
  });
}
