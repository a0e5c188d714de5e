import { measureChangeSizeBytes } from '@workout-meal-log/domain/api';
import { type Change, getRowKey } from '@workout-meal-log/domain/changes';
import { and, desc, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { QueryExecutor } from './connection';
import { cacheStatement, matchUserRows, selectJsonRows } from './statements';
import { changes } from './tables/changes';

/** Selects a `Change`. */
export const changeColumns = omit(getTableColumns(changes), ['userId', 'sequence', 'sizeBytes']);

const getLastSequenceSelect = cacheStatement((executor) =>
  executor
    .select({ sequence: changes.sequence })
    .from(changes)
    .where(eq(changes.userId, sql.placeholder('userId')))
    .orderBy(desc(changes.sequence))
    .limit(1),
);
const getChangesSelect = cacheStatement((executor) =>
  executor.select(changeColumns).from(changes).where(matchUserRows(changes)),
);
const getChangesInsert = cacheStatement((executor) =>
  executor.insert(changes).select(selectJsonRows(changes)),
);

export async function readLastSequence(executor: QueryExecutor, userId: string): Promise<number> {
  const [result] = await getLastSequenceSelect(executor).execute({ userId });
  return result?.sequence ?? 0;
}

export async function readChangesById(
  executor: QueryExecutor,
  userId: string,
  changeIds: string[],
): Promise<Map<string, Change>> {
  const storedChanges = await getChangesSelect(executor).execute({ userId, ids: changeIds });
  return new Map(storedChanges.map((change) => [change.id, change]));
}

/** Returns the row keys of those `entityIds` whose row has ever existed. */
export async function readRowKeysWithHistory(
  executor: QueryExecutor,
  userId: string,
  entityIds: string[],
): Promise<Set<string>> {
  if (entityIds.length === 0) return new Set();
  const references = await executor
    .selectDistinct({ entity: changes.entity, entityId: changes.entityId })
    .from(changes)
    .where(
      and(
        eq(changes.userId, userId),
        inArray(changes.entityId, entityIds),
        isNotNull(changes.after),
      ),
    );
  return new Set(references.map(getRowKey));
}

/** The caller must hold the lock on the user's row, which keeps sequences in commit order. */
export async function appendChanges(
  executor: QueryExecutor,
  userId: string,
  newChanges: Change[],
): Promise<void> {
  if (newChanges.length === 0) return;
  const lastSequence = await readLastSequence(executor, userId);
  const rows = newChanges.map((change, index) => ({
    ...change,
    userId,
    sequence: lastSequence + index + 1,
    sizeBytes: measureChangeSizeBytes(change),
  }));
  await getChangesInsert(executor).execute({ rowsJson: JSON.stringify(rows) });
}
