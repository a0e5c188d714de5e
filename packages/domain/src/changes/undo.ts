// Three times as fast as es-toolkit's isEqual, and undoing an import compares every set.
import isDeepEqual from 'fast-deep-equal';

import type { Change, ChangeDraft } from './change';
import { inferOperation } from './drafts';
import type { Row } from './entities';

/** A change can be undone only while its row is as the change left it. */
export function canUndoChange(change: Change, currentRow: Row | null): boolean {
  return isDeepEqual(currentRow, change.after);
}

export function draftUndo(change: Change): ChangeDraft {
  const inverseRows = { before: change.after, after: change.before };
  return {
    entity: change.entity,
    entityId: change.entityId,
    operation: inferOperation(inverseRows),
    ...inverseRows,
    undoesChangeId: change.id,
  };
}
