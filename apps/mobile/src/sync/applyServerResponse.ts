import type { PullResponse, Rejection, SequencedChange } from '@workout-meal-log/domain/api';
import { type Change, hasEffect, isAutomaticCreate } from '@workout-meal-log/domain/changes';
import { eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { cachePerDatabase } from '../database/cachePerDatabase';
import { appendChange, deleteChange, readChange, type StoredChange } from '../database/changeLog';
import { type Log, runWriteTransaction } from '../database/Log';
import { rebuildRows } from '../database/rebuildRows';
import { changes } from '../database/tables/changes';
import type { SqliteDatabase } from '../services/SqliteDatabase';
import { readSyncCursor, writeSyncCursor } from './syncCursor';

const getConfirmStatement = cachePerDatabase((database) =>
  database
    .update(changes)
    .set({
      status: 'confirmed',
      rejectionReason: null,
      sequence: sql`${sql.placeholder('sequence')}`,
      operation: sql`${sql.placeholder('operation')}`,
      before: sql`${sql.param(sql.placeholder('before'), changes.before)}`,
      after: sql`${sql.param(sql.placeholder('after'), changes.after)}`,
    })
    .where(eq(changes.id, sql.placeholder('id')))
    .prepare(),
);

function updateChange(database: SqliteDatabase, id: string, fields: Partial<StoredChange>): void {
  database.update(changes).set(fields).where(eq(changes.id, id)).run();
}

/** Returns why a change had no effect on the server, or `null` when it was merely redundant. */
function findConflict(localChange: Change, pulledChange: Change): StoredChange['rejectionReason'] {
  if (localChange.undoesChangeId !== null || isAutomaticCreate(localChange)) return null;
  if (localChange.operation === 'update' && pulledChange.after === null) return 'rowDeleted';
  if (localChange.operation === 'create' && !isEqual(localChange.after, pulledChange.after)) {
    return 'rowExists';
  }
  return null;
}

function storePulledChange(database: SqliteDatabase, { sequence, change }: SequencedChange): void {
  const localChange = readChange(database, change.id);
  if (!localChange) {
    if (hasEffect(change)) appendChange(database, change, sequence);
    return;
  }

  if (hasEffect(change)) {
    getConfirmStatement(database).run({ ...change, sequence });
    return;
  }

  // A conflicting change keeps the values that the user entered, so that they can retry it.
  const rejectionReason = findConflict(localChange, change);
  if (rejectionReason) updateChange(database, change.id, { status: 'rejected', rejectionReason });
  else deleteChange(database, change.id);
}

export function applyPullResponse(log: Log, response: PullResponse): void {
  const { database } = log;
  const previous = readSyncCursor(database);
  if (response.changes.length === 0 && previous.hasCompletedFirstPull) return;

  const lastPulled = response.changes.at(-1);
  const cursor = lastPulled?.sequence ?? previous.cursor;
  const cursorChangeId = lastPulled?.change.id ?? previous.cursorChangeId;
  const hasCompletedFirstPull = previous.hasCompletedFirstPull || cursor >= response.lastSequence;
  const pulledChanges = response.changes.map(({ change }) => change);

  runWriteTransaction(log, () => {
    for (const sequencedChange of response.changes) storePulledChange(database, sequencedChange);
    writeSyncCursor(database, { cursor, cursorChangeId, hasCompletedFirstPull });
    return rebuildRows(database, pulledChanges);
  });
}

export function applyRejections(log: Log, rejections: Rejection[]): void {
  const { database } = log;
  if (rejections.length === 0) return;

  runWriteTransaction(log, () => {
    for (const { changeId, reason } of rejections) {
      updateChange(database, changeId, { status: 'rejected', rejectionReason: reason });
    }
    const rejectedChanges = rejections.flatMap(
      ({ changeId }) => readChange(database, changeId) ?? [],
    );
    return rebuildRows(database, rejectedChanges);
  });
}
