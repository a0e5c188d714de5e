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

import { appendChange, hasRowHistory } from './changeLog';
import { type Log, runWriteTransaction } from './Log';
import { readRow, writeRow } from './rows';

/** What the changes of one batch share. */
export type Batch = Pick<Change, 'batchId' | 'actor' | 'createdAt'>;

/** The row of an update was deleted after the edit began, for example by a pull. */
export class RowDeletedError extends Error {}

function commitDraft({ database, createId }: Log, draft: ChangeDraft, batch: Batch): Change[] {
  const requestedChange = changeSchema.parse({ ...draft, ...batch, id: createId() });
  // Saving an untouched form must not restore its values over an edit that was pulled meanwhile.
  if (draft.operation === 'update' && !hasEffect(requestedChange)) return [];
  if (isAutomaticCreate(requestedChange) && hasRowHistory(database, draft)) return [];

  const before = readRow(database, draft.entity, draft.entityId);
  if (draft.operation === 'update' && before === null) {
    throw new RowDeletedError(`Cannot update ${getRowKey(draft)}: the row does not exist`);
  }

  const change = { ...requestedChange, before, after: applyChange(before, requestedChange) };
  if (!hasEffect(change)) return [];

  writeRow(database, change);
  appendChange(database, change, null);
  return [change];
}

export function createBatch(log: Log, actor: Actor): Batch {
  return { batchId: log.createId(), actor, createdAt: log.clock.getNow() };
}

/** Like `commitChanges`, for a batch that spans several transactions. */
export function commitToBatch(log: Log, drafts: ChangeDraft[], batch: Batch): Change[] {
  const changes = runWriteTransaction(log, () =>
    drafts.flatMap((draft) => commitDraft(log, draft, batch)),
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
