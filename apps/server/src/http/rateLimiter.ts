import { hash } from 'node:crypto';

import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { getTableName, like } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database, QueryExecutor } from '../database/connection';
import { rateLimits } from '../database/tables/auth';
import { ApiError } from './errors';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

interface RateLimiter {
  /** Counts one request for `key`; throws `rateLimited` above the limit. */
  consume: (key: string) => Promise<void>;
}

/** Keeps plain user ids, email addresses and IP addresses out of the table. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** Deletes the counters of `key` in every limit. */
export async function deleteRateLimitCounters(executor: QueryExecutor, key: string): Promise<void> {
  await executor.delete(rateLimits).where(like(rateLimits.key, `%:${hashKey(key)}`));
}

/** Counts in PostgreSQL, so that all server instances share the limit. */
export function createRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });

  return {
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `At most ${limit.maxCount} ${limit.name} in ${limit.windowSec} s`;
        const retryAfterSec = Math.ceil(error.msBeforeNext / MS_PER_SECOND);
        throw new ApiError('rateLimited', message, { 'Retry-After': String(retryAfterSec) });
      }
    },
  };
}
