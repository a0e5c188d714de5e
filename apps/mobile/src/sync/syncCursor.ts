import { syncState } from '../database/tables/changes';
import type { SqliteDatabase } from '../services/SqliteDatabase';

const SYNC_STATE_ID = 1;

type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export function readSyncCursor(database: SqliteDatabase): SyncState {
  return (
    database.select().from(syncState).get() ?? {
      cursor: 0,
      cursorChangeId: null,
      hasCompletedFirstPull: false,
    }
  );
}

export function writeSyncCursor(database: SqliteDatabase, syncCursor: SyncState): void {
  database
    .insert(syncState)
    .values({ id: SYNC_STATE_ID, ...syncCursor })
    .onConflictDoUpdate({ target: syncState.id, set: syncCursor })
    .run();
}
