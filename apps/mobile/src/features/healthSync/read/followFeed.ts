import { type HealthRecord, isWrittenBack } from '@workout-meal-log/domain/health';
import { chunk } from 'es-toolkit';

import type {
  HealthChangePage,
  HealthFeed,
  ReadHealthChanges,
} from '../../../services/HealthServices';
import { readCursor, writeCursor } from '../connectionQueries';
import type { ReadRun } from './ReadRun';

/** How many changes are handled before the UI runs again. */
const CHUNK_SIZES: Record<HealthFeed, number> = { workouts: 5, weighIns: 10, sleep: 50 };

/** Both functions must be idempotent: a page is read again when the app ends before it is done. */
interface FeedConsumer<Item> {
  feed: HealthFeed;
  readChanges: ReadHealthChanges<Item>;
  saveRecords: (run: ReadRun, records: Item[]) => void;
  deleteRecords: (run: ReadRun, externalIds: string[]) => void;
}

/** A page may hold several versions of a record, and a record together with its deletion. */
function listCurrentRecords<Item extends HealthRecord>(page: HealthChangePage<Item>): Item[] {
  const recordsById = new Map(page.records.map((record) => [record.externalId, record]));
  for (const externalId of page.deletedIds) recordsById.delete(externalId);
  return [...recordsById.values()].filter((record) => !isWrittenBack(record));
}

/** Passes every change after the feed's stored cursor to its consumer. */
export async function followFeed<Item extends HealthRecord>(
  run: ReadRun,
  { feed, readChanges, saveRecords, deleteRecords }: FeedConsumer<Item>,
): Promise<void> {
  const { database } = run.log;
  const grant = run.access.read[feed];
  if (grant === 'denied') return;

  const chunkSize = CHUNK_SIZES[feed];
  let cursor = readCursor(database, feed);
  // A denied HealthKit read looks like an empty one. Storing its cursor would skip the history
  // that becomes readable when the user allows it later.
  let isReadable = grant === 'granted' || cursor !== null;
  let hasMore = true;
  while (hasMore) {
    const page = await readChanges(cursor);
    await run.checkInterruption();
    const records = listCurrentRecords(page);
    for (const externalIds of chunk(page.deletedIds, chunkSize)) {
      deleteRecords(run, externalIds);
      await run.checkInterruption();
    }
    for (const recordChunk of chunk(records, chunkSize)) {
      saveRecords(run, recordChunk);
      await run.checkInterruption();
    }

    ({ cursor, hasMore } = page);
    isReadable ||= records.length > 0;
    if (isReadable) writeCursor(database, feed, cursor);
  }
}
