import { hash } from 'node:crypto';

import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/connection';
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
        // The hash keeps plain email and IP addresses out of the table.
        await limiter.consume(hash('sha256', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `At most ${limit.maxCount} ${limit.name} in ${limit.windowSec} s`;
        const retryAfterSec = Math.ceil(error.msBeforeNext / MS_PER_SECOND);
        throw new ApiError('rateLimited', message, { 'Retry-After': String(retryAfterSec) });
      }
    },
  };
}
