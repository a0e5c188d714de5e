import { isEqual, pickBy } from 'es-toolkit';

import { type Change, type ChangeDraft, isChangeOf } from './change';
import type { EntityName, Row } from './entities';

// The numbers in these rows depend on each other, so merging two edits would be inconsistent.
const WHOLE_ROW_ENTITIES: EntityName[] = ['foodEntry', 'savedFood', 'dailyTarget', 'sleepNight'];

type Fields = Record<string, unknown>;

function pickChangedFields(before: Fields, after: Fields): Fields {
  return pickBy(after, (value, field) => !isEqual(value, before[field]));
}

function applyUpdate(currentRow: Row, { entity, before, after }: ChangeDraft): Row {
  if (before === null || after === null) return currentRow;
  if (WHOLE_ROW_ENTITIES.includes(entity)) return after;
  return { ...currentRow, ...pickChangedFields(before, after) };
}

/** Returns the row after `change`. `null` stands for a missing row. */
export function applyChange(currentRow: Row | null, change: ChangeDraft): Row | null {
  switch (change.operation) {
    case 'create':
      return currentRow ?? change.after;
    case 'update':
      return currentRow && applyUpdate(currentRow, change);
    case 'delete':
      return null;
  }
}

export function hasEffect(change: ChangeDraft): boolean {
  return !isEqual(change.before, change.after);
}

/** An automatic create must not restore a row that was deleted. */
export function isAutomaticCreate(change: Change): boolean {
  if (change.operation !== 'create' || change.undoesChangeId !== null) return false;
  if (change.actor === 'health') return true;
  return (
    change.actor === 'coach' &&
    isChangeOf(change, 'dailyTarget') &&
    change.after?.reason === 'weeklyAdjust'
  );
}
