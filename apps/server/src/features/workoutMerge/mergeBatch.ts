import { randomUUID } from 'node:crypto';

import type { Change, ChangeDraft } from '@workout-meal-log/domain/changes';
import { deriveId } from '@workout-meal-log/domain/fields';

import { commitChanges, type CommitServices } from '../../database/commitChanges';

/** Links a merge, or its reversal, to the change that caused it. */
export function deriveMergeBatchId(causeChangeId: string): string {
  return deriveId('workoutMerge', causeChangeId);
}

export async function commitMergeBatch(
  services: CommitServices,
  userId: string,
  cause: Change,
  drafts: ChangeDraft[],
): Promise<void> {
  const batch = {
    batchId: deriveMergeBatchId(cause.id),
    actor: 'health',
    createdAt: cause.createdAt,
  } as const;
  const changes = drafts.map((draft) => ({ ...draft, ...batch, id: randomUUID() }));
  await commitChanges(services, userId, changes);
}
