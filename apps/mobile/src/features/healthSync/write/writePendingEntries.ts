import { isRecording } from '@workout-meal-log/domain/externalWorkouts';
import {
  getEntryInstant,
  hasExternalSource,
  type WriteBackEntry,
} from '@workout-meal-log/domain/health';
import { difference } from 'es-toolkit';

import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import { processQueue, type SyncRun } from '../syncRun';
import { completeWrite, type PendingWrite, readPendingWrites } from './writeQueue';

/** Returns `null` for a deleted row, and for a workout that a watch or another app also recorded. */
function readEntry({ database }: Log, { entity, entityId }: PendingWrite): WriteBackEntry | null {
  const row = readRow(database, entity, entityId);
  if (!row || hasExternalSource(row)) return null;
  const samples = entity === 'workout' && readRow(database, 'workoutSamples', entityId);
  if (samples && isRecording(samples)) return null;
  // readRow returns the row type of `entity`, which TypeScript cannot correlate across the union.
  return { entity, row } as WriteBackEntry;
}

/** Health Connect refuses a record in the future, so such an entry waits for its time. */
export function readDueWrites(log: Log): PendingWrite[] {
  return readPendingWrites(log.database).filter((write) => {
    const entry = readEntry(log, write);
    return entry === null || getEntryInstant(entry) <= log.clock.getNow();
  });
}

async function writeEntry(run: SyncRun, write: PendingWrite): Promise<void> {
  const { log, healthStore } = run;
  const entry = readEntry(log, write);
  // Only a greater version replaces a record. The time also exceeds an earlier phone's versions.
  const writtenVersion = Math.max(write.writtenVersion + 1, Date.parse(log.clock.getNow()));
  const writtenTypes = entry ? await healthStore.writeEntry(entry, writtenVersion) : [];
  const obsoleteTypes = difference(write.writtenTypes, writtenTypes);
  if (obsoleteTypes.length > 0) await healthStore.deleteEntry(write.entityId, obsoleteTypes);

  await run.checkInterruption();
  completeWrite(log.database, write, { writtenVersion, writtenTypes });
}

/** Makes the health store match the current value of each queued row. */
export function writePendingEntries(run: SyncRun): Promise<void> {
  return processQueue(readDueWrites(run.log), (write) => writeEntry(run, write));
}
