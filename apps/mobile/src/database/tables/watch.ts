import type { WatchReceipt } from '@workout-meal-log/domain/watch';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each workout that was shared with the Apple Watch. It is not synced. */
export const watchReceipts = sqliteTable(
  'watch_receipts',
  {
    workoutId: text().primaryKey(),
    sequence: integer().notNull(),
    status: text().$type<WatchReceipt['status']>().notNull(),
    endedAtMs: real(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('watch_receipts_status').on(table.status),
    index('watch_receipts_updated_at').on(table.updatedAt),
  ],
);
