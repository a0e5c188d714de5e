import {
  DRIZZLE_CONFIG,
  type SqliteConnection,
  type SqliteDatabase,
} from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import { drizzle } from 'drizzle-orm/sql-js';
import { get as readFromIndexedDb, set as writeToIndexedDb } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

// Defined by a script element in public/index.html.
declare const initSqlJs: (config: { locateFile: (name: string) => string }) => Promise<SqlJsStatic>;

const CATALOG_URL = '/generated/food-catalog.db';

function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: (fileName) => `/generated/${fileName}` });
}

export async function loadBrowserCatalog(): Promise<SqliteDatabase> {
  const [sqlJs, response] = await Promise.all([loadSqlJs(), fetch(CATALOG_URL)]);
  if (!response.ok) throw new Error(`GET ${CATALOG_URL} returned status ${response.status}`);
  const client = new sqlJs.Database(new Uint8Array(await response.arrayBuffer()));
  return drizzle(client, DRIZZLE_CONFIG);
}

/** Opens an in-memory SQLite database that is saved to IndexedDB after each write. */
export async function openBrowserDatabase(name: string): Promise<SqliteConnection> {
  const sqlJs = await loadSqlJs();
  const client = new sqlJs.Database(await readFromIndexedDb<Uint8Array>(name));
  let lastSave = Promise.resolve();
  let isSaveQueued = false;

  function saveDatabase(): Promise<void> {
    isSaveQueued = false;
    return writeToIndexedDb(name, client.export());
  }

  // A transaction is synchronous, so it has ended when the promise callback runs.
  function queueSaveAfterWrite(query: string): void {
    if (isSaveQueued || /^\s*(select|with)/i.test(query)) return;
    isSaveQueued = true;
    lastSave = Promise.resolve().then(saveDatabase);
  }

  return {
    database: drizzle(client, { ...DRIZZLE_CONFIG, logger: { logQuery: queueSaveAfterWrite } }),
    async close() {
      await lastSave;
      client.close();
    },
  };
}
