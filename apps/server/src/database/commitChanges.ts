import { MAX_PAGE_CHANGE_COUNT, type Rejection } from '@workout-meal-log/domain/api';
import { type Change, isAutomaticCreate } from '@workout-meal-log/domain/changes';
import { eq, sql } from 'drizzle-orm';
import { chunk, compact } from 'es-toolkit';

import { appendChanges, readChangesById, readRowKeysWithHistory } from './changeLog';
import type { QueryExecutor } from './connection';
import { readAdjustmentReferences } from './outdatedAdjustments';
import { type LogState, resolveChanges } from './resolveChanges';
import { readRows, replaceRows } from './rows';
import { cacheStatement } from './statements';
import { users } from './tables/auth';

/** Runs inside the transaction of a commit. `changes` hold the rows that the server observed. */
export type CommitHandler = (
  transaction: QueryExecutor,
  userId: string,
  changes: Change[],
) => Promise<void>;

export interface CommitServices {
  /** A transaction may stand in for the database, to read and commit under one `lockUser`. */
  database: QueryExecutor;
  commitHandlers: CommitHandler[];
}

const getUserLock = cacheStatement((executor) =>
  executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Blocks the user's other commits until `transaction` ends. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<void> {
  await getUserLock(transaction).execute({ userId });
}

async function readLogState(
  transaction: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<LogState> {
  const changeIds = compact(changes.flatMap(({ id, undoesChangeId }) => [id, undoesChangeId]));
  const automaticIds = changes.filter(isAutomaticCreate).map(({ entityId }) => entityId);
  const adjustmentReferences = await readAdjustmentReferences(transaction, userId, changes);
  return {
    rowsByKey: await readRows(transaction, userId, [...changes, ...adjustmentReferences]),
    changesById: await readChangesById(transaction, userId, changeIds),
    rowKeysWithHistory: await readRowKeysWithHistory(transaction, userId, automaticIds),
  };
}

/**
 * The only writer of the log tables. Applies and appends `changes`, which must have passed
 * `changeSchema`, in one transaction. Committing a change again has no effect.
 */
export function commitChanges(
  { database, commitHandlers }: CommitServices,
  userId: string,
  changes: Change[],
): Promise<Rejection[]> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);

    const allRejections: Rejection[] = [];
    // Pages bound the size of each statement.
    for (const page of chunk(changes, MAX_PAGE_CHANGE_COUNT)) {
      const state = await readLogState(transaction, userId, page);
      const { acceptedChanges, rejections } = resolveChanges(page, state);
      await replaceRows(transaction, userId, acceptedChanges, state.rowsByKey);
      await appendChanges(transaction, userId, acceptedChanges);
      for (const handleCommit of commitHandlers)
        await handleCommit(transaction, userId, acceptedChanges);
      allRejections.push(...rejections);
    }
    return allRejections;
  });
}
