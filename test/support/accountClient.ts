import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { z } from 'zod';

import type { TestServer } from './testServer';
import { fetchAsUser, type TestUser } from './testUser';

export function requestExport(user: TestUser): Promise<Response> {
  return fetchAsUser(user, '/api/account/export');
}

/** Returns the files of the user's export by name. */
export async function downloadExport({ api }: TestUser): Promise<Record<string, Buffer>> {
  const files = unzipSync(await api.downloadBytes('GET /api/account/export'));
  return mapValues(files, (bytes) => Buffer.from(bytes));
}

export async function requestDeletion({ api }: Pick<TestUser, 'api'>): Promise<void> {
  await api.request('DELETE /api/account', z.unknown());
}

/** Searches every row of every table in every schema. */
export async function listTablesContaining({ services }: TestServer, text: string) {
  const { database } = services;
  const { rows: tables } = await database.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);

  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await database.execute(
      sql`select 1 from ${sql.raw(name)} as item where strpos(item::text, ${text}) > 0 limit 1`,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
