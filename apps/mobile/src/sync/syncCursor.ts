import { syncState } from '../database/tables/changes';
import type { SqliteDatabase } from '../services/SqliteDatabase';

const SYNC_STATE_ID = 1;

type SyncCursor = Omit<typeof syncState.$inferSelect, 'id'>;

export function readSyncCursor(database: SqliteDatabase): SyncCursor {
  return database.select().from(syncState).get() ?? { cursor: 0, hasCompletedFirstPull: false };
}

export function writeSyncCursor(database: SqliteDatabase, syncCursor: SyncCursor): void {
  database
    .insert(syncState)
    .values({ id: SYNC_STATE_ID, ...syncCursor })
    .onConflictDoUpdate({ target: syncState.id, set: syncCursor })
    .run();
}
