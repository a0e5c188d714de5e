import { drizzle } from 'drizzle-orm/node-postgres';
import { delay, limitAsync } from 'es-toolkit';
import type { PoolClient } from 'pg';

import type { Database, QueryExecutor } from './connection';

const RETRY_INTERVAL_MS = 100;
const LOCK_TIMEOUT_MS = 30_000;
const MAX_CONCURRENT_LOCK_COUNT = 4;

export class LockTimeoutError extends Error {}

async function tryLock(client: PoolClient, lockName: string): Promise<boolean> {
  const { rowCount } = await client.query(
    'select where pg_try_advisory_lock(hashtextextended($1, 0))',
    [lockName],
  );
  return rowCount === 1;
}

/**
 * Runs `run` while no other caller on any instance holds `lockName`. `connection` is not in a
 * transaction, so each write is durable at once. A waiting caller occupies no connection.
 */
export async function withAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  run: (connection: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const deadlineMs = performance.now() + LOCK_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const client = await database.$client.connect();
    let isLocked = false;
    try {
      isLocked = await tryLock(client, lockName);
      if (isLocked) return await run(drizzle({ client, casing: 'snake_case' }));
    } finally {
      // Destroying the connection releases the lock, also after a failure.
      client.release(isLocked);
    }
    await delay(RETRY_INTERVAL_MS);
  }
  throw new LockTimeoutError(`The advisory lock was not released within ${LOCK_TIMEOUT_MS} ms`);
}

/**
 * `withAdvisoryLock` for a `run` that queries through the pool, as better-auth does. Each lock then
 * needs a second connection, so unlimited locks would exhaust the pool and deadlock.
 */
export const withLimitedAdvisoryLock = limitAsync(withAdvisoryLock, MAX_CONCURRENT_LOCK_COUNT);
