import { randomUUID } from 'node:crypto';

import { MAX_CHANGE_SIZE_BYTES, measureChangeSizeBytes } from '@workout-meal-log/domain/api';
import { type ChangeDraft, changeSchema, hasEffect } from '@workout-meal-log/domain/changes';

import { commitChanges, type CommitHandler } from '../../database/commitChanges';
import { ToolInputError, type UserLog } from '../logTools';

/**
 * Commits `drafts` as one batch by the assistant, and returns its id, or `null` when they change
 * nothing. `database` must be a transaction, so that one rejected change rolls back the others.
 */
export async function commitBatch(
  { database, userId, now }: UserLog,
  commitHandlers: CommitHandler[],
  drafts: ChangeDraft[],
): Promise<string | null> {
  const batch = { batchId: randomUUID(), actor: 'assistant', createdAt: now };
  const changes = drafts
    .filter(hasEffect)
    .map((draft) => changeSchema.parse({ ...draft, ...batch, id: randomUUID() }));
  if (changes.length === 0) return null;
  // A phone could not pull a larger change.
  if (changes.some((change) => measureChangeSizeBytes(change) > MAX_CHANGE_SIZE_BYTES)) {
    throw new ToolInputError(`An entry exceeds ${MAX_CHANGE_SIZE_BYTES} bytes. Shorten its notes.`);
  }

  const [rejection] = await commitChanges({ database, commitHandlers }, userId, changes);
  const staleUndo = changes.find(({ id }) => id === rejection?.changeId);
  if (staleUndo) {
    throw new ToolInputError(
      `Nothing was undone: the ${staleUndo.entity} ${staleUndo.entityId} depends on a later change. Undo that change first (see list_changes), or edit or delete the entry instead.`,
    );
  }
  return batch.batchId;
}
