import { type Change, type ChangeDraft, getRowKey } from '@workout-meal-log/domain/changes';
import { selectNewDrafts } from '@workout-meal-log/domain/importDrafts';
import { isEqual, partition, uniqBy } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { type ChangeReference, isChangeUndone, readChanges } from './changeLog';
import { commitLargeBatch } from './commitInSlices';
import { createImportLogReader } from './importLogReader';
import type { Log } from './Log';
import { processInSlices, scaleProgress, type SliceOptions } from './processInSlices';
import { readRow } from './rows';
import { createUndoPlanner, draftUndos, type UndoPlan } from './undoPlan';

const CHECK_PROGRESS = { start: 0, end: 0.2 };
const WRITE_PROGRESS = { start: CHECK_PROGRESS.end, end: 1 };

/** Like `undoChanges`, but holds the rows of only one slice at a time. `references` is oldest first. */
export async function undoInSlices(
  log: Log,
  references: ChangeReference[],
  options: SliceOptions = {},
): Promise<UndoPlan> {
  const { checkChanges, getPlan } = createUndoPlanner(log.database);
  await processInSlices(
    [...references].reverse(),
    checkChanges,
    scaleProgress(options, CHECK_PROGRESS),
  );
  const plan = getPlan();
  if (plan.blockedChanges.length > 0) return plan;

  await commitLargeBatch(log, 'user', (commitSlice) =>
    processInSlices(
      [...plan.undoableChanges].reverse(),
      (slice) => commitSlice(draftUndos(log.database, slice)),
      scaleProgress(options, WRITE_PROGRESS),
    ),
  );
  return plan;
}

/** Whether every row is as it was before the first of its changes. */
async function canRedoChanges(
  { database }: Log,
  references: ChangeReference[],
  options: SliceOptions,
): Promise<boolean> {
  let canRedo = true;
  function checkSlice(slice: ChangeReference[]): void {
    canRedo &&= readChanges(database, slice).every(({ entity, entityId, before }) =>
      isEqual(readRow(database, entity, entityId), before),
    );
  }
  await processInSlices(uniqBy(references, getRowKey), checkSlice, options);
  return canRedo;
}

/** Leaves out the entries that another source has logged since their import was undone. */
async function draftImportRedo(
  database: SqliteDatabase,
  changes: Change[],
): Promise<ChangeDraft[]> {
  const [creations, updates] = partition(changes, ({ operation }) => operation === 'create');
  const { drafts } = await selectNewDrafts(creations, createImportLogReader(database));
  return [...drafts, ...updates];
}

/** Commits undone changes again. Writes nothing and returns `false` when a row has changed since. */
export async function redoInSlices(
  log: Log,
  references: ChangeReference[],
  options: SliceOptions = {},
): Promise<boolean> {
  const { database } = log;
  const undoneChanges = references.filter(({ id }) => isChangeUndone(database, id));
  if (!(await canRedoChanges(log, undoneChanges, scaleProgress(options, CHECK_PROGRESS)))) {
    return false;
  }

  // A redone import keeps its actor, so that Recent imports lists it as imported again.
  const [firstChange] = readChanges(database, undoneChanges.slice(0, 1));
  const actor = firstChange?.actor === 'import' ? 'import' : 'user';
  const isImport = firstChange?.entity === 'importBatch';
  await commitLargeBatch(log, actor, (commitSlice) =>
    processInSlices(
      undoneChanges,
      async (slice) => {
        const changes = readChanges(database, slice);
        commitSlice(isImport ? await draftImportRedo(database, changes) : changes);
      },
      scaleProgress(options, WRITE_PROGRESS),
    ),
  );
  return true;
}
