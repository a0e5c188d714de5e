import type { Change, EntityName, Row } from '@workout-meal-log/domain/changes';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { compact, omit } from 'es-toolkit';

import type { Database } from '../../../database/connection';
import { ENTITY_TABLES } from '../../../database/entityTables';
import { chatMessages } from '../../../database/tables/chatMessages';
import { pullChanges } from '../../sync';

const PAGE_ROW_COUNT = 200;
// The samples of one workout can take 2 MB.
const SAMPLES_PAGE_ROW_COUNT = 4;

/** A table is sorted by those of the fields that it has. */
const SORT_FIELDS = {
  id: ['id'],
  time: ['date', 'startedAt', 'eatenAt', 'measuredAt', 'setAt', 'id'],
};

export interface RowOwner {
  database: Database;
  userId: string;
}

/** Each page is a query of its own, so no connection is held while a slow client downloads. */
async function* streamTable(
  { database, userId }: RowOwner,
  table: PgTable & { userId: PgColumn },
  sortFields: string[],
  pageRowCount = PAGE_ROW_COUNT,
): AsyncGenerator<object> {
  const columns: Record<string, PgColumn> = omit(getTableColumns(table), ['userId']);
  const keyFields = sortFields.filter((field) => field in columns);
  const keyColumns = compact(keyFields.map((field) => columns[field]));

  let isAfterLastRow: SQL | undefined;
  for (;;) {
    const rows = await database
      .select(columns)
      .from(table)
      .where(and(eq(table.userId, userId), isAfterLastRow))
      .orderBy(...keyColumns)
      .limit(pageRowCount);
    yield* rows;

    const lastRow = rows[pageRowCount - 1];
    if (!lastRow) return;
    isAfterLastRow = sql`${keyColumns} > ${keyFields.map((field) => lastRow[field])}`;
  }
}

export function streamEntityRows(
  owner: RowOwner,
  entity: EntityName,
  order: keyof typeof SORT_FIELDS,
): AsyncIterable<Row> {
  const pageRowCount = entity === 'workoutSamples' ? SAMPLES_PAGE_ROW_COUNT : PAGE_ROW_COUNT;
  const rows = streamTable(owner, ENTITY_TABLES[entity], SORT_FIELDS[order], pageRowCount);
  // ENTITY_TABLES checks that each table holds the rows of its entity.
  return rows as AsyncIterable<Row>;
}

export function streamChatMessages(owner: RowOwner): AsyncIterable<object> {
  return streamTable(owner, chatMessages, ['sequence']);
}

export async function* streamChanges({ database, userId }: RowOwner): AsyncGenerator<Change> {
  let cursor = 0;
  for (;;) {
    const { changes } = await pullChanges(database, userId, cursor);
    if (changes.length === 0) return;
    for (const { sequence, change } of changes) {
      yield change;
      cursor = sequence;
    }
  }
}
