import { type Change, draftUndo } from '@workout-meal-log/domain/changes';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { changeColumns } from '../../database/changeLog';
import type { CommitServices } from '../../database/commitChanges';
import { changes } from '../../database/tables/changes';
import { commitMergeBatch, deriveMergeBatchId } from './mergeBatch';

/**
 * Undoes the merge of each workout whose creation `newChanges` undo, so that its recording returns.
 * Undoing that undo merges them again in the same way.
 */
export async function undoDependentMerges(
  services: CommitServices,
  userId: string,
  newChanges: Change[],
): Promise<void> {
  const undosByMergeBatchId = new Map<string, Change>();
  for (const change of newChanges) {
    if (change.entity !== 'workout' || change.undoesChangeId === null) continue;
    undosByMergeBatchId.set(deriveMergeBatchId(change.undoesChangeId), change);
  }
  if (undosByMergeBatchId.size === 0) return;

  const mergeChanges = await services.database
    .select(changeColumns)
    .from(changes)
    .where(
      and(eq(changes.userId, userId), inArray(changes.batchId, [...undosByMergeBatchId.keys()])),
    )
    .orderBy(desc(changes.sequence));
  const mergesByBatchId = groupBy(mergeChanges, ({ batchId }) => batchId);
  for (const [batchId, undo] of undosByMergeBatchId) {
    const merge = mergesByBatchId[batchId];
    if (merge) await commitMergeBatch(services, userId, undo, merge.map(draftUndo));
  }
}
