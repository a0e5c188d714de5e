import type { WatchReceipt } from '@workout-meal-log/domain/watch';
import { desc, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { hasRowHistory } from '../../../database/changeLog';
import type { Log } from '../../../database/Log';
import { watchReceipts } from '../../../database/tables/watch';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { getNowMs, getPlayerStore } from '../store/playerStore';

// An older receipt returns to the snapshot when the watch repeats its event.
const RECENT_RECEIPT_COUNT = 20;

export function readReceipt(database: SqliteDatabase, workoutId: string): WatchReceipt | null {
  return (
    database.select().from(watchReceipts).where(eq(watchReceipts.workoutId, workoutId)).get() ??
    null
  );
}

export function readRecentReceipts(database: SqliteDatabase): WatchReceipt[] {
  return database
    .select()
    .from(watchReceipts)
    .orderBy(desc(watchReceipts.updatedAt))
    .limit(RECENT_RECEIPT_COUNT)
    .all()
    .map((row) => omit(row, ['updatedAt']));
}

export function saveReceipt({ database, clock }: Log, receipt: WatchReceipt): void {
  const row = { ...receipt, updatedAt: clock.getNow() };
  database
    .insert(watchReceipts)
    .values(row)
    .onConflictDoUpdate({ target: watchReceipts.workoutId, set: row })
    .run();
}

/**
 * Opens a receipt for the workout in progress, and closes that of a workout that the phone has
 * ended. The status is derived from the log, so it is right even if the app was killed in between.
 */
export function refreshReceipts(log: Log): void {
  const { database, clock } = log;
  const workoutId = getPlayerStore(database).getState()?.workoutId;
  const activeReceipts = database
    .select()
    .from(watchReceipts)
    .where(eq(watchReceipts.status, 'active'))
    .all();

  for (const receipt of activeReceipts) {
    if (receipt.workoutId === workoutId) continue;
    const wasLogged = hasRowHistory(database, { entity: 'workout', entityId: receipt.workoutId });
    const status = wasLogged ? 'finished' : 'discarded';
    saveReceipt(log, { ...receipt, status, endedAtMs: getNowMs(clock) });
  }
  if (workoutId && !activeReceipts.some((receipt) => receipt.workoutId === workoutId)) {
    saveReceipt(log, { workoutId, sequence: 0, status: 'active', endedAtMs: null });
  }
}
