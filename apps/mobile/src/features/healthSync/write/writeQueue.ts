import type { RowReference } from '@workout-meal-log/domain/changes';
import {
  hasExternalSource,
  isExternalActor,
  isWriteBackEntity,
} from '@workout-meal-log/domain/health';
import { eq, gt, sql } from 'drizzle-orm';

import { cachePerDatabase } from '../../../database/cachePerDatabase';
import type { RowWrite } from '../../../database/Log';
import { healthWrites } from '../../../database/tables/health';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { readConnection } from '../connectionQueries';
import { readRowHistory } from '../rowHistory';

export type PendingWrite = typeof healthWrites.$inferSelect;

const getEnqueueStatement = cachePerDatabase((database) =>
  database
    .insert(healthWrites)
    .values({
      entity: sql.placeholder('entity'),
      entityId: sql.placeholder('entityId'),
      pendingEditCount: 1,
    })
    .onConflictDoUpdate({
      target: healthWrites.entityId,
      set: { pendingEditCount: sql`${healthWrites.pendingEditCount} + 1` },
    })
    .prepare(),
);

function isWriteBackCandidate({ entity, before, after }: RowWrite): boolean {
  return isWriteBackEntity(entity) && [before, after].some((row) => row && !hasExternalSource(row));
}

/** A workout leaves the health store when a recording is merged into it, and returns on undo. */
function changesSamplesSource({ entity, before, after }: RowWrite): boolean {
  const wasExternal = before !== null && hasExternalSource(before);
  const isExternal = after !== null && hasExternalSource(after);
  return entity === 'workoutSamples' && wasExternal !== isExternal;
}

function listAffectedEntries(rowWrite: RowWrite): RowReference[] {
  if (changesSamplesSource(rowWrite)) return [{ entity: 'workout', entityId: rowWrite.entityId }];
  return isWriteBackCandidate(rowWrite) ? [rowWrite] : [];
}

function isCreatedInApp(database: SqliteDatabase, reference: RowReference): boolean {
  const [creation] = readRowHistory(database, reference);
  return creation !== undefined && !isExternalActor(creation.actor);
}

/**
 * The `CommitHandler` that queues committed and pulled rows for the health store. A new phone pulls
 * its history before the store can be connected, so that history is not queued.
 */
export function queueHealthWrites(database: SqliteDatabase, rowWrites: RowWrite[]): void {
  const candidates = rowWrites.flatMap(listAffectedEntries);
  if (candidates.length === 0 || !readConnection(database).isConnected) return;

  for (const { entity, entityId } of candidates) {
    if (!isCreatedInApp(database, { entity, entityId })) continue;
    getEnqueueStatement(database).run({ entity, entityId });
  }
}

export function readPendingWrites(database: SqliteDatabase): PendingWrite[] {
  return database.select().from(healthWrites).where(gt(healthWrites.pendingEditCount, 0)).all();
}

export function completeWrite(
  database: SqliteDatabase,
  { entityId, pendingEditCount }: PendingWrite,
  result: Pick<PendingWrite, 'writtenVersion' | 'writtenTypes'>,
): void {
  database
    .update(healthWrites)
    .set({
      ...result,
      pendingEditCount: sql`${healthWrites.pendingEditCount} - ${pendingEditCount}`,
    })
    .where(eq(healthWrites.entityId, entityId))
    .run();
}
