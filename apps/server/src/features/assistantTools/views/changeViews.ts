import type { ChangeDraft, Row } from '@workout-meal-log/domain/changes';
import { isEqual } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import { describeAttribution } from '../../logTools';

/** Of a larger batch, such as an import, the other changes are only counted. */
export const LISTED_CHANGE_COUNT = 8;
const MAX_NAME_LENGTH = 60;

function getRowName(row: Row): string | null {
  if ('title' in row) return row.title;
  if ('description' in row) return row.description;
  if ('fileName' in row) return row.fileName;
  return 'name' in row ? row.name : null;
}

function listChangedFields(before: Record<string, unknown>, after: Row): string[] {
  const changedEntries = Object.entries(after).filter(
    ([field, value]) => !isEqual(value, before[field]),
  );
  return changedEntries.map(([field]) => field);
}

function createChangeView({ operation, entity, entityId, before, after }: ChangeDraft): object {
  const row = after ?? before;
  const name = row && getRowName(row);
  return {
    operation,
    entity,
    id: entityId,
    name: name && truncate(name, { length: MAX_NAME_LENGTH }),
    date: row && 'date' in row ? row.date : null,
    changedFields: before && after && listChangedFields(before, after),
    attribution: row && 'sets' in row ? describeAttribution([row]) : null,
  };
}

/** Leaves out samples, which are a part of their workout and may be from Garmin. */
export function createChangeViews(changes: ChangeDraft[]): object[] {
  return changes.filter(({ entity }) => entity !== 'workoutSamples').map(createChangeView);
}
