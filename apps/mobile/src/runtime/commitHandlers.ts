import type { CommitHandler } from '../database/Log';
import { queueHealthWrites, queueSkippedRecords } from '../features/healthSync';
import { updateRecordTables } from '../features/records';

/** Run in this order in every transaction that writes log rows. */
export const COMMIT_HANDLERS: CommitHandler[] = [
  updateRecordTables,
  queueHealthWrites,
  queueSkippedRecords,
];
