import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle's own pool transaction never releases a connection whose `begin` fails, so dropped
 * connections would drain the pool. This one also keeps each connection's cached statements.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  const connections = new WeakMap<PoolClient, NodePgDatabase>();
  return async (runQueries, config) => {
    const client = await pool.connect();
    try {
      const connection = connections.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      connections.set(client, connection);
      return await connection.transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  function logConnectionError(error: Error): void {
    logger.warn({ error }, 'database connection lost');
  }
  // An unhandled error event would end the process. The pool emits it for idle connections only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = createTransactionRunner(pool);
  return database;
}
