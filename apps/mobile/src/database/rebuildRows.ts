import {
  applyChange,
  getRowKey,
  type Row,
  type RowReference,
} from '@workout-meal-log/domain/changes';
import { and, desc, eq } from 'drizzle-orm';
import { isEqual, uniqBy } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { cachePerDatabase } from './cachePerDatabase';
import { matchesRowReference } from './changeLog';
import type { RowWrite } from './Log';
import { ONE_ROW } from './oneRow';
import { readRow, writeRow } from './rows';
import { changes } from './tables/changes';

const getStatements = cachePerDatabase((database) => ({
  selectLastConfirmed: database
    .select({ after: changes.after })
    .from(changes)
    .where(and(matchesRowReference, eq(changes.status, 'confirmed')))
    .orderBy(desc(changes.sequence))
    .limit(ONE_ROW)
    .prepare(),
  selectPending: database
    .select()
    .from(changes)
    .where(and(matchesRowReference, eq(changes.status, 'pending')))
    .orderBy(changes.sequence, changes.localIndex)
    .prepare(),
}));

function computeRow(database: SqliteDatabase, { entity, entityId }: RowReference): Row | null {
  const { selectLastConfirmed, selectPending } = getStatements(database);
  let row = selectLastConfirmed.get({ entity, entityId })?.after ?? null;
  for (const change of selectPending.all({ entity, entityId })) row = applyChange(row, change);
  return row;
}

/** Sets each referenced row to its last pulled value with its pending changes applied. */
export function rebuildRows(database: SqliteDatabase, references: RowReference[]): RowWrite[] {
  return uniqBy(references, getRowKey).flatMap(({ entity, entityId }) => {
    const before = readRow(database, entity, entityId);
    const after = computeRow(database, { entity, entityId });
    if (isEqual(before, after)) return [];

    const write = { entity, entityId, before, after };
    writeRow(database, write);
    return [write];
  });
}
