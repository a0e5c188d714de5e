import { randomUUID } from 'node:crypto';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { devEnvironment } from '../devEnvironment';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Its message tells a developer what to set or run. */
export class DatabaseSetupError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { host, username } = new URL(databaseUrl);
    const reason = cause instanceof AggregateError ? cause.errors.join(', ') : String(cause);
    super(
      `Cannot use PostgreSQL at ${host} as "${username}" (${reason}).\n` +
        'Start it (for example with `sudo service postgresql start`), or set DATABASE_URL in the\n' +
        'environment or in .env to a server and a role that may create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/workout_meal_log',
    );
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (await hasDatabase(databaseUrl)) return;
    const statement = `create database ${getDatabaseIdentifier(databaseUrl)}`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw new DatabaseSetupError(databaseUrl, error);
  }
}

/** Creates an empty database on the `DATABASE_URL` server and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    devEnvironment.DATABASE_URL,
    `workout_meal_log_test_${randomUUID()}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database ${getDatabaseIdentifier(databaseUrl)} with (force)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
