import type { Change } from '@workout-meal-log/domain/changes';
import { and, desc, eq, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { changeColumns } from '../../../database/changeLog';
import { changes } from '../../../database/tables/changes';
import { matchAiReadable } from '../../garmin';
import type { LogOwner } from '../../logTools';

interface BatchStart {
  batchId: string;
  /** Of the first change. */
  sequence: number;
}

export interface Batch {
  /** The first changes, in commit order. */
  changes: [Change, ...Change[]];
  changeCount: number;
}

/** Returns the latest `maxCount` batches that start before `beforeSequence`, newest first. */
export function readBatchStarts(
  { database, userId }: LogOwner,
  beforeSequence: number,
  maxCount: number,
): Promise<BatchStart[]> {
  // Sequences have no gaps, so a batch starts where the change before it has another batch id.
  // PostgreSQL stops this scan at `maxCount`, whereas a window function would sort the whole log.
  const previous = alias(changes, 'previous');
  const previousBatchId = database
    .select({ batchId: previous.batchId })
    .from(previous)
    .where(and(eq(previous.userId, userId), eq(previous.sequence, sql`${changes.sequence} - 1`)));
  const startsBatch = sql`${changes.batchId} is distinct from ${previousBatchId}`;
  return database
    .select({ batchId: changes.batchId, sequence: changes.sequence })
    .from(changes)
    .where(and(eq(changes.userId, userId), lt(changes.sequence, beforeSequence), startsBatch))
    .orderBy(desc(changes.sequence))
    .limit(maxCount);
}

/** Samples are never listed, and are deleted and restored with their workout, so that decides. */
function matchReadableChanges(): SQL | undefined {
  const source = sql`coalesce(${changes.after}, ${changes.before}) ->> 'source'`;
  return or(ne(changes.entity, 'workout'), matchAiReadable({ userId: changes.userId, source }));
}

/**
 * Reads up to `maxCount` changes of a batch. Returns `null` when one of them is to a workout that a
 * model may not read, because the others, such as the completion of a plan, would reveal it.
 */
export async function readBatch(
  { database, userId }: LogOwner,
  batchId: string,
  maxCount: number,
): Promise<Batch | null> {
  const matchesBatch = and(eq(changes.batchId, batchId), eq(changes.userId, userId));
  const changeCount = await database.$count(changes, matchesBatch);
  const readableChanges = await database
    .select(changeColumns)
    .from(changes)
    .where(and(matchesBatch, matchReadableChanges()))
    .orderBy(changes.sequence)
    .limit(maxCount);

  const [firstChange, ...otherChanges] = readableChanges;
  if (!firstChange || readableChanges.length < Math.min(changeCount, maxCount)) return null;
  return { changes: [firstChange, ...otherChanges], changeCount };
}
