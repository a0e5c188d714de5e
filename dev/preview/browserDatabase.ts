import {
  DRIZZLE_CONFIG,
  type SqliteConnection,
  type SqliteDatabase,
} from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import { drizzle } from 'drizzle-orm/sql-js';
import { clear, createStore, get, set, setMany } from 'idb-keyval';
import type { SqlJsStatic, SqlValue } from 'sql.js';

// Defined by a script element in public/index.html.
declare const initSqlJs: (config: { locateFile: (name: string) => string }) => Promise<SqlJsStatic>;

const CATALOG_URL = '/generated/food-catalog.db';
const STORE_NAME = 'database';
const MAX_JOURNAL_LENGTH = 500;

interface JournalEntry {
  query: string;
  params: SqlValue[];
}

function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: (fileName) => `/generated/${fileName}` });
}

export async function loadBrowserCatalog(): Promise<SqliteDatabase> {
  const [sqlJs, response] = await Promise.all([loadSqlJs(), fetch(CATALOG_URL)]);
  if (!response.ok) throw new Error(`GET ${CATALOG_URL} returned status ${response.status}`);
  const client = new sqlJs.Database(new Uint8Array(await response.arrayBuffer()));
  return drizzle(client, DRIZZLE_CONFIG);
}

/** Two tabs would overwrite each other's journal, so a newer tab closes the app in an older one. */
function acquireLock(name: string): Promise<() => void> {
  return new Promise((resolve) => {
    navigator.locks
      .request(
        name,
        { steal: true },
        () => new Promise<void>((releaseLock) => resolve(releaseLock)),
      )
      .catch(() => window.location.replace('/open-elsewhere.html'));
  });
}

/**
 * Opens an in-memory SQLite database that IndexedDB persists as a snapshot and a journal of later
 * statements, so that a small write does not copy the whole history.
 */
export async function openBrowserDatabase(name: string): Promise<SqliteConnection> {
  const [sqlJs, releaseLock] = await Promise.all([loadSqlJs(), acquireLock(name)]);
  const store = createStore(name, STORE_NAME);
  const client = new sqlJs.Database(await get<Uint8Array>('snapshot', store));
  let journal = (await get<JournalEntry[]>('journal', store)) ?? [];
  for (const { query, params } of journal) client.run(query, params);
  let pendingSave: Promise<void> | null = null;

  function saveDatabase(): Promise<void> {
    pendingSave = null;
    // A transaction that was rolled back may hold a statement that would fail again in a replay.
    const isReplayable = journal.every(({ query }) => query !== 'rollback');
    if (isReplayable && journal.length <= MAX_JOURNAL_LENGTH) return set('journal', journal, store);

    journal = [];
    return setMany(Object.entries({ journal: [], snapshot: client.export() }), store);
  }

  function recordStatement(query: string, params: SqlValue[]): void {
    if (/^\s*(select|with)/i.test(query)) return;
    journal.push({ query, params });
    // A transaction is synchronous, so it has ended when the promise callback runs.
    pendingSave ??= Promise.resolve().then(saveDatabase);
  }

  return {
    database: drizzle(client, { ...DRIZZLE_CONFIG, logger: { logQuery: recordStatement } }),
    async close() {
      await pendingSave;
      client.close();
      releaseLock();
    },
  };
}

export function deleteBrowserDatabase(name: string): Promise<void> {
  return clear(createStore(name, STORE_NAME));
}
