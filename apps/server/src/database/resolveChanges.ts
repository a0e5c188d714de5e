import type { Rejection } from '@workout-meal-log/domain/api';
import {
  applyChange,
  canUndoChange,
  type Change,
  draftUndo,
  findParentChanges,
  getRowKey,
  isAutomaticCreate,
} from '@workout-meal-log/domain/changes';

import { isOutdatedAdjustment } from './outdatedAdjustments';
import type { RowsByKey } from './rows';

/** The part of a user's log that a list of changes depends on. */
export interface LogState {
  rowsByKey: RowsByKey;
  changesById: Map<string, Change>;
  rowKeysWithHistory: Set<string>;
}

interface Resolution {
  /** `before` and `after` are the rows that the server observed. */
  acceptedChanges: Change[];
  rejections: Rejection[];
}

/** Returns `null` when the undo is stale. */
function resolveUndo(undo: Change, undoesChangeId: string, state: LogState): Change | null {
  const original = state.changesById.get(undoesChangeId);
  if (!original || getRowKey(original) !== getRowKey(undo)) return null;

  const currentRow = state.rowsByKey.get(getRowKey(undo)) ?? null;
  return canUndoChange(original, currentRow) ? { ...undo, ...draftUndo(original) } : null;
}

function resolveChange(change: Change, state: LogState): Change | null {
  if (change.undoesChangeId !== null) return resolveUndo(change, change.undoesChangeId, state);

  const rowKey = getRowKey(change);
  const before = state.rowsByKey.get(rowKey) ?? null;
  const isIgnored =
    isAutomaticCreate(change) &&
    (state.rowKeysWithHistory.has(rowKey) || isOutdatedAdjustment(change, state.rowsByKey));
  return { ...change, before, after: isIgnored ? before : applyChange(before, change) };
}

/** An undo of a workout's samples or plan arrives before that of the workout, which decides. */
function isStaleParent(parent: Change | undefined, state: LogState): boolean {
  if (!parent || state.changesById.has(parent.id)) return false;
  return resolveChange(parent, state) === null;
}

/** Applies `changes` in order to `state`, skipping those that `state` already has. */
export function resolveChanges(changes: Change[], state: LogState): Resolution {
  const resolution: Resolution = { acceptedChanges: [], rejections: [] };
  const lastStoredIndex = changes.findLastIndex(({ id }) => state.changesById.has(id));
  const parentsById = findParentChanges(changes);

  for (const [index, change] of changes.entries()) {
    if (state.changesById.has(change.id)) continue;

    // An unstored undo before lastStoredIndex was rejected by a push whose response was lost.
    // Accepting it now would apply it after the changes that followed it.
    const wasRejected = change.undoesChangeId !== null && index < lastStoredIndex;
    const isRejected = wasRejected || isStaleParent(parentsById.get(change.id), state);
    const acceptedChange = isRejected ? null : resolveChange(change, state);
    if (acceptedChange === null) {
      resolution.rejections.push({ changeId: change.id, reason: 'staleUndo' });
      continue;
    }

    resolution.acceptedChanges.push(acceptedChange);
    state.changesById.set(change.id, acceptedChange);
    state.rowsByKey.set(getRowKey(change), acceptedChange.after);
    if (acceptedChange.after) state.rowKeysWithHistory.add(getRowKey(change));
  }
  return resolution;
}
