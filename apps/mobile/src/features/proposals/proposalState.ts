import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import { type CoachCard, draftCardChanges } from '@workout-meal-log/domain/coach';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { isChangeUndone, matchesRowReference, type StoredChange } from '../../database/changeLog';
import { readRow } from '../../database/rows';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** `outdated` means that a row of the card was changed by something other than the card. */
export type ProposalState =
  { status: 'proposed' } | { status: 'accepted'; batchId: string } | { status: 'outdated' };

function isCommitOfDraft(change: StoredChange, draft: ChangeDraft): boolean {
  // The id identifies a created row, whose values the user may have edited before accepting.
  if (draft.operation === 'create') return true;
  return isEqual(change.before, draft.before) && isEqual(change.after, draft.after);
}

/** Returns the changes that committed `draft` and are still in effect, newest first. */
function readCommitsOfDraft(database: SqliteDatabase, draft: ChangeDraft): StoredChange[] {
  const { entity, entityId, operation } = draft;
  return database
    .select()
    .from(changes)
    .where(
      and(
        matchesRowReference,
        eq(changes.operation, operation),
        ne(changes.status, 'rejected'),
        isNull(changes.undoesChangeId),
      ),
    )
    .orderBy(desc(changes.localIndex))
    .all({ entity, entityId })
    .filter((change) => isCommitOfDraft(change, draft) && !isChangeUndone(database, change.id));
}

/** Derived from the log, so it follows other phones and the Activity log. */
export function readProposalState(database: SqliteDatabase, card: CoachCard): ProposalState {
  const drafts = draftCardChanges(card);
  const areRowsUnchanged = drafts.every(({ entity, entityId, before }) =>
    isEqual(readRow(database, entity, entityId), before),
  );
  if (areRowsUnchanged) return { status: 'proposed' };

  const [change] = drafts.flatMap((draft) => readCommitsOfDraft(database, draft));
  return change ? { status: 'accepted', batchId: change.batchId } : { status: 'outdated' };
}
