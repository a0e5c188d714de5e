import { ACTORS, type EntityName, OPERATIONS, type Row } from '@workout-meal-log/domain/changes';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant } from '../columns';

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
    ...defineEntityKey(table),
    uniqueIndex().on(table.userId, table.sequence),
    index().on(table.userId, table.entityId),
  ],
);
