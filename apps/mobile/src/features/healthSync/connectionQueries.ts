import { eq } from 'drizzle-orm';

import { healthConnection, healthCursors } from '../../database/tables/health';
import type { HealthFeed } from '../../services/HealthServices';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

type HealthConnection = typeof healthConnection.$inferSelect;

const INITIAL_CONNECTION: HealthConnection = {
  id: 1,
  isConnected: false,
  lastSyncedAt: null,
  historyBatch: null,
};

export function readConnection(database: SqliteDatabase): HealthConnection {
  return database.select().from(healthConnection).get() ?? INITIAL_CONNECTION;
}

export function updateConnection(
  database: SqliteDatabase,
  fields: Partial<HealthConnection>,
): void {
  database
    .insert(healthConnection)
    .values({ ...INITIAL_CONNECTION, ...fields })
    .onConflictDoUpdate({ target: healthConnection.id, set: fields })
    .run();
}

export function readCursor(database: SqliteDatabase, feed: HealthFeed): string | null {
  const row = database.select().from(healthCursors).where(eq(healthCursors.feed, feed)).get();
  return row?.cursor ?? null;
}

export function readFeedsWithCursor(database: SqliteDatabase): HealthFeed[] {
  const rows = database.select().from(healthCursors).all();
  return rows.map(({ feed }) => feed);
}

export function writeCursor(database: SqliteDatabase, feed: HealthFeed, cursor: string): void {
  database
    .insert(healthCursors)
    .values({ feed, cursor })
    .onConflictDoUpdate({ target: healthCursors.feed, set: { cursor } })
    .run();
}

export function deleteCursor(database: SqliteDatabase, feed: HealthFeed): void {
  database.delete(healthCursors).where(eq(healthCursors.feed, feed)).run();
}

export function deleteCursors(database: SqliteDatabase): void {
  database.delete(healthCursors).run();
}
