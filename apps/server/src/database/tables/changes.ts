import { ACTORS, type EntityName, OPERATIONS, type Row } from '@workout-meal-log/domain/changes';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { entityKeyColumns, instant } from '../columns';

export const changes = pgTable(
  'changes',
  {
    ...entityKeyColumns,
    /** Counts each user's changes from 1, without gaps. */
    sequence: bigint({ mode: 'number' }).notNull(),
    sizeBytes: integer().notNull(),
    batchId: uuid().notNull(),
    actor: text({ enum: ACTORS }).notNull(),
    createdAt: instant().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: uuid().notNull(),
    operation: text({ enum: OPERATIONS }).notNull(),
    before: json().$type<Row>(),
    after: json().$type<Row>(),
    undoesChangeId: uuid(),
  },
  (table) => [
    // Only one index starts with userId. Given several, the planner can underestimate a large
    // account, choose the wrong one and scan that account's whole history.
    primaryKey({ columns: [table.id, table.userId] }),
    uniqueIndex().on(table.userId, table.sequence),
    index().on(table.entityId, table.userId),
    index().on(table.batchId, table.userId, table.sequence),
  ],
);
