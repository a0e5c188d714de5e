import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { QueryExecutor } from '../database/connection';

const JOB_NAMES = [
  'importGarminActivities',
  'syncGarminWorkouts',
  'checkGarminLink',
  'confirmGarminDeregistration',
  'maintainGarminLinks',
  'revokeAppleToken',
] as const;

export type JobName = (typeof JOB_NAMES)[number];

const QUEUE_OPTIONS = {
  // At most one job of a name and key awaits its first attempt.
  policy: 'short',
  // The delay doubles from one minute, so the attempts span more than two days.
  retryDelay: 60,
  retryBackoff: true,
  retryLimit: 12,
} as const;

/** Runs pg-boss's statements, whose parameters are numbered `$1` and up, through Drizzle. */
function createDrizzleAdapter(executor: QueryExecutor): PgBoss.Db {
  return {
    executeSql(text, values: unknown[]) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) => (index % 2 ? sql.param(values[Number(part) - 1]) : sql.raw(part)));
      return executor.execute(sql.join(chunks));
    },
  };
}

/** Creates or upgrades the `pgboss` schema. Concurrent calls can deadlock. */
export async function migrateJobQueue(executor: QueryExecutor): Promise<void> {
  const boss = new PgBoss({
    db: createDrizzleAdapter(executor),
    supervise: false,
    schedule: false,
  });
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
  await boss.stop();
}

/**
 * Queues one job for each key, which is usually a user id. A job has no other data: it reads its
 * work from the tables. In a transaction, the jobs commit and roll back with it.
 */
export async function enqueueJobs(
  executor: QueryExecutor,
  name: JobName,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  const boss = new PgBoss({ db: createDrizzleAdapter(executor) });
  await boss.insert(keys.map((singletonKey) => ({ name, singletonKey })));
}

/** Deletes the jobs of `key` in every queue and state. pg-boss itself deletes only by job id. */
export async function deleteJobs(executor: QueryExecutor, key: string): Promise<void> {
  await executor.execute(sql`delete from pgboss.job where singleton_key = ${key}`);
  await executor.execute(sql`delete from pgboss.archive where singleton_key = ${key}`);
}
