import type { ChangeDraft, EntityName } from '@workout-meal-log/domain/changes';
import { uniq } from 'es-toolkit';

import type { Clock } from '../services/Clock';
import type { SqliteDatabase } from '../services/SqliteDatabase';

/** A row that a commit or a pull wrote, with its values on this phone. */
export type RowWrite = Pick<ChangeDraft, 'entity' | 'entityId' | 'before' | 'after'>;

/** Does follow-up work, such as updating a derived table, inside the writing transaction. */
export type CommitHandler = (database: SqliteDatabase, rowWrites: RowWrite[]) => void;

/** One account's log on this phone, with everything that a write needs. */
export interface Log {
  database: SqliteDatabase;
  clock: Clock;
  createId: () => string;
  commitHandlers: CommitHandler[];
  /** Called after every write transaction, with the entities whose rows changed. */
  onWrite: (entities: EntityName[]) => void;
  /** Called after a commit added pending changes. */
  onCommit: () => void;
}

/** Runs `writeRows` and the commit handlers in one transaction, then notifies the readers. */
export function runWriteTransaction<Write extends RowWrite>(
  log: Log,
  writeRows: () => Write[],
): Write[] {
  const rowWrites = log.database.transaction(() => {
    const writes = writeRows();
    for (const handleCommit of log.commitHandlers) handleCommit(log.database, writes);
    return writes;
  });
  log.onWrite(uniq(rowWrites.map(({ entity }) => entity)));
  return rowWrites;
}
