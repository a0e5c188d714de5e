import type { Actor, ChangeDraft, EntityName } from '@workout-meal-log/domain/changes';
import { eq } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import { CHECKPOINT_PRAGMAS, type SqliteDatabase } from '../services/SqliteDatabase';
import { cachePerDatabase } from './cachePerDatabase';
import { deleteChange, readBatchReferences } from './changeLog';
import { commitToBatch, createBatch } from './commitChanges';
import { type Log, runWriteTransaction } from './Log';
import { processInSlices, type SliceOptions } from './processInSlices';
import { rebuildRows } from './rebuildRows';
import { openBatches } from './tables/changes';

// An open batch that is missing here was interrupted: its process ended, or its rollback failed.
const getRunningBatchIds = cachePerDatabase(() => new Set<string>());

export function readOpenBatchIds(database: SqliteDatabase): string[] {
  const rows = database.select().from(openBatches).all();
  return rows.map(({ batchId }) => batchId);
}

function closeBatch(database: SqliteDatabase, batchId: string): void {
  database.delete(openBatches).where(eq(openBatches.batchId, batchId)).run();
}

/** Marks the batch as running during `job`, and notifies the readers once instead of per slice. */
async function runBatchJob(
  log: Log,
  batchId: string,
  job: (jobLog: Log) => Promise<void>,
): Promise<void> {
  const writtenEntities = new Set<EntityName>();
  function collectEntities(entities: EntityName[]): void {
    for (const entity of entities) writtenEntities.add(entity);
  }

  getRunningBatchIds(log.database).add(batchId);
  try {
    log.database.all(CHECKPOINT_PRAGMAS.infrequent);
    await job({ ...log, onWrite: collectEntities, onCommit: noop });
  } finally {
    getRunningBatchIds(log.database).delete(batchId);
    log.database.all(CHECKPOINT_PRAGMAS.frequent);
    log.onWrite([...writtenEntities]);
  }
}

/** No change of an open batch has been pushed, so deleting them leaves no trace of it. */
async function rollBackBatch(log: Log, batchId: string): Promise<void> {
  const { database } = log;
  await processInSlices(readBatchReferences(database, batchId).reverse(), (references) => {
    runWriteTransaction(log, () => {
      for (const { id } of references) deleteChange(database, id);
      return rebuildRows(database, references);
    });
  });
  closeBatch(database, batchId);
}

export async function rollBackInterruptedBatches(log: Log): Promise<void> {
  const runningIds = getRunningBatchIds(log.database);
  const interruptedIds = readOpenBatchIds(log.database).filter((id) => !runningIds.has(id));
  for (const batchId of interruptedIds) {
    await runBatchJob(log, batchId, (jobLog) => rollBackBatch(jobLog, batchId));
  }
}

/**
 * Makes one batch of the slices that `writeSlices` commits, and rolls all of them back if it
 * rejects. Resolves to the id of the batch.
 */
export async function commitLargeBatch(
  log: Log,
  actor: Actor,
  writeSlices: (commitSlice: (drafts: ChangeDraft[]) => void) => Promise<void>,
): Promise<string> {
  const batch = createBatch(log, actor);
  const { batchId } = batch;
  await runBatchJob(log, batchId, async (jobLog) => {
    log.database.insert(openBatches).values({ batchId }).run();
    try {
      await writeSlices((drafts) => commitToBatch(jobLog, drafts, batch));
      closeBatch(log.database, batchId);
    } catch (error) {
      await rollBackBatch(jobLog, batchId);
      throw error;
    }
  });
  log.onCommit();
  return batchId;
}

/** Like `commitChanges`, for more drafts than one transaction can write without freezing the app. */
export function commitInSlices(
  log: Log,
  drafts: ChangeDraft[],
  actor: Actor,
  options?: SliceOptions,
): Promise<string> {
  return commitLargeBatch(log, actor, (commitSlice) =>
    processInSlices(drafts, commitSlice, options),
  );
}
