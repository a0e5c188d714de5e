import { ACTORS, type EntityName, OPERATIONS } from '@workout-meal-log/domain/changes';
import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { rowColumn } from '../compactColumns';

/** The Activity log, the undo history and the offline queue. */
export const changes = sqliteTable(
  'changes',
  {
    /** The order in which this phone stored the changes, and so the push order. */
    localIndex: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    /** A change is `pending` until a pull returns it or a push rejects it. */
    status: text({ enum: ['pending', 'confirmed', 'rejected'] }).notNull(),
    /** The server's order; set when `status` is `confirmed`. */
    sequence: integer(),
    rejectionReason: text({ enum: ['invalid', 'staleUndo', 'rowExists', 'rowDeleted'] }),
    batchId: text().notNull(),
    actor: text({ enum: ACTORS }).notNull(),
    createdAt: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    operation: text({ enum: OPERATIONS }).notNull(),
    undoesChangeId: text(),
    before: rowColumn(),
    after: rowColumn(),
  },
  (table) => [
    index('changes_status').on(table.status),
    index('changes_row').on(table.entityId, table.entity, table.status, table.sequence),
    index('changes_batch').on(table.batchId),
    // These two cover the pages of the Activity log, with and without an actor filter.
    index('changes_created_at')
      .on(table.createdAt, table.batchId, table.status)
      .where(isNull(table.undoesChangeId)),
    index('changes_actor')
      .on(table.actor, table.createdAt, table.batchId, table.status)
      .where(isNull(table.undoesChangeId)),
    index('changes_undoes').on(table.undoesChangeId).where(isNotNull(table.undoesChangeId)),
  ],
);

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  /** The sequence of the last pulled change. */
  cursor: integer().notNull(),
  cursorChangeId: text(),
  hasCompletedFirstPull: integer({ mode: 'boolean' }).notNull(),
});

/** The batches that `commitInSlices` has begun and has neither completed nor rolled back. */
export const openBatches = sqliteTable('open_batches', { batchId: text().primaryKey() });
