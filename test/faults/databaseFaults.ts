import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

import type { TestServer } from '../support/testServer';

/** Controls the temporary database of `server` through a connection outside the server's pool. */
export async function connectFaultInjector({ services }: TestServer) {
  const client = new Client(services.database.$client.options.connectionString);
  await client.connect();
  onTestFinished(() => client.end());

  async function countBlockedStatements(): Promise<number | null> {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    /** Makes a push wait after it has written its rows, and before it appends its changes. */
    blockPushes: () => client.query('begin; lock table changes in share mode'),
    waitForBlockedPush: () => expect.poll(countBlockedStatements, { timeout: 60_000 }).toBe(1),
    unblockPushes: () => client.query('rollback'),
    dropOtherConnections: () =>
      client.query(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity
         where datname = current_database() and pid <> pg_backend_pid()`,
      ),
  };
}
