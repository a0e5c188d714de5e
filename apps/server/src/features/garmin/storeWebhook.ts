import { sql } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { garminActivities, garminLinks } from '../../database/tables/garmin';
import { enqueueJobs } from '../../jobs/jobQueue';

// Keeps each statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_ROW_COUNT = 1000;

// The job validates the rest, so that one malformed record does not fail other users' records.
const recordsSchema = z
  .array(
    z.looseObject({
      userId: z
        .string()
        .regex(/^[\w-]+$/)
        .catch(''),
    }),
  )
  .default([]);

export const webhookSchema = z.object({
  activities: recordsSchema,
  activityDetails: recordsSchema,
  deregistrations: recordsSchema,
  userPermissionsChange: recordsSchema,
});

type Webhook = z.infer<typeof webhookSchema>;

/** `userId` is Garmin's id of the user. */
interface WebhookRecord {
  userId: string;
}

async function readUserIdsByGarminId(
  database: Database,
  records: WebhookRecord[],
): Promise<Map<string, string>> {
  const garminUserIds = uniq(records.map(({ userId }) => userId));
  const links = await database
    .select({ garminUserId: garminLinks.garminUserId, userId: garminLinks.userId })
    .from(garminLinks)
    .where(sql`${garminLinks.garminUserId} = any(${sql.param(garminUserIds)})`);
  return new Map(links.map(({ garminUserId, userId }) => [garminUserId, userId]));
}

/** Makes the records of linked users durable, and drops all others. It sends no request. */
export async function storeWebhook(database: Database, webhook: Webhook): Promise<void> {
  const userIdsByGarminId = await readUserIdsByGarminId(database, Object.values(webhook).flat());

  function listUserIds(records: WebhookRecord[]): string[] {
    return uniq(records.flatMap((record) => userIdsByGarminId.get(record.userId) ?? []));
  }

  const summaries = webhook.activities.map((summary) => ({ userId: summary.userId, summary }));
  const activities = [...summaries, ...webhook.activityDetails];
  const rows = activities.flatMap((activity) => {
    const userId = userIdsByGarminId.get(activity.userId);
    return userId ? [{ userId, payload: JSON.stringify(activity) }] : [];
  });
  for (const page of chunk(rows, INSERT_ROW_COUNT))
    await database.insert(garminActivities).values(page);

  // Queued after the rows have committed: a job that is already queued may start at any moment.
  await enqueueJobs(database, 'importGarminActivities', listUserIds(activities));
  await enqueueJobs(database, 'checkGarminLink', listUserIds(webhook.userPermissionsChange));
  await enqueueJobs(database, 'confirmGarminDeregistration', listUserIds(webhook.deregistrations));
}
