import {
  type Actor,
  applyChange,
  type Change,
  type ChangeDraft,
  changeSchema,
  getRowKey,
  hasEffect,
  isAutomaticCreate,
} from '@workout-meal-log/domain/changes';
import { compact } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { appendChange, hasRowHistory } from './changeLog';
import { type Log, runWriteTransaction } from './Log';
import { readRow, writeRow } from './rows';

/** What the changes of one batch share. */
export type Batch = Pick<Change, 'batchId' | 'actor' | 'createdAt'>;

/** The row of an update was deleted after the edit began, for example by a pull. */
export class RowDeletedError extends Error {}

// Adding fields to a spread of `draft` would give each change its own hidden class, which is slow.
function parseDraft(draft: ChangeDraft, id: string, batch: Batch): Change {
  const { entity, entityId, operation, before, after, undoesChangeId } = draft;
  const change = { id, entity, entityId, operation, before, after, undoesChangeId, ...batch };
  return changeSchema.parse(change satisfies Change);
}

/** Returns the change as it was stored, or `null` if it had no effect. */
function storeChange(database: SqliteDatabase, requestedChange: Change): Change | null {
  const { entity, entityId, operation } = requestedChange;
  // Saving an untouched form must not restore its values over an edit that was pulled meanwhile.
  if (operation === 'update' && !hasEffect(requestedChange)) return null;
  if (isAutomaticCreate(requestedChange) && hasRowHistory(database, requestedChange)) return null;

  const before = readRow(database, entity, entityId);
  if (operation === 'update' && before === null) {
    const rowKey = getRowKey(requestedChange);
    throw new RowDeletedError(`Cannot update ${rowKey}: the row does not exist`);
  }

  const change = { ...requestedChange, before, after: applyChange(before, requestedChange) };
  if (!hasEffect(change)) return null;

  writeRow(database, change);
  appendChange(database, change, null);
  return change;
}

export function createBatch(log: Log, actor: Actor): Batch {
  return { batchId: log.createId(), actor, createdAt: log.clock.getNow() };
}

/** Like `commitChanges`, for a batch that spans several transactions. */
export function commitToBatch(log: Log, drafts: ChangeDraft[], batch: Batch): Change[] {
  const requestedChanges = drafts.map((draft) => parseDraft(draft, log.createId(), batch));
  const changes = runWriteTransaction(log, () =>
    compact(requestedChanges.map((change) => storeChange(log.database, change))),
  );
  if (changes.length > 0) log.onCommit();
  return changes;
}

/**
 * Validates, applies and queues `drafts` as one batch, all or nothing. Returns the changes that
 * had an effect; the other drafts are not recorded.
 */
export function commitChanges(log: Log, drafts: ChangeDraft[], actor: Actor = 'user'): Change[] {
  return commitToBatch(log, drafts, createBatch(log, actor));
}
