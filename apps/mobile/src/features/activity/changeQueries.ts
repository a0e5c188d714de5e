import { listLinkedChanges } from '@workout-meal-log/domain/changes';
import { and, eq, ne, or, sql } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import { isChangeUndone, type StoredChange } from '../../database/changeLog';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

export const isApplied = ne(changes.status, 'rejected');

// The change that names the file of an import describes its batch, and is not one of its entries.
export const isAppliedEntry = and(isApplied, ne(changes.entity, 'importBatch'));

export interface ChangeItem {
  changeId: string;
  isUndone: boolean;
}

/** Returns no rows: the list keeps every page, and workout samples are too large for that. */
export function readChangePage(
  database: SqliteDatabase,
  batchId: string,
  page: Page,
): ChangeItem[] {
  return database
    .select({ changeId: changes.id })
    .from(changes)
    .where(and(eq(changes.batchId, batchId), isAppliedEntry))
    .orderBy(changes.localIndex)
    .limit(page.limit)
    .offset(page.offset)
    .all()
    .map(({ changeId }) => ({ changeId, isUndone: isChangeUndone(database, changeId) }));
}

/** Returns the id of the workout that completed or reopened the plan of `planChange`. */
function readWorkoutIdOfPlan(
  database: SqliteDatabase,
  planChange: StoredChange,
): string | undefined {
  const plannedIds = sql`(${changes.before} ->> 'plannedId', ${changes.after} ->> 'plannedId')`;
  return database
    .select({ workoutId: changes.entityId })
    .from(changes)
    .where(
      and(
        eq(changes.batchId, planChange.batchId),
        eq(changes.entity, 'workout'),
        sql`${planChange.entityId} in ${plannedIds}`,
      ),
    )
    .get()?.workoutId;
}

/** Returns the changes that can only be undone together with `change`, including it. */
export function readLinkedChanges(database: SqliteDatabase, change: StoredChange): StoredChange[] {
  // A workout shares its id with its samples. Only its plan has another id.
  const entityId =
    change.entity === 'plannedWorkout' ? readWorkoutIdOfPlan(database, change) : change.entityId;
  if (entityId === undefined) return [change];

  const mayBeLinked = or(eq(changes.entityId, entityId), eq(changes.entity, 'plannedWorkout'));
  const candidates = database
    .select()
    .from(changes)
    .where(and(eq(changes.batchId, change.batchId), mayBeLinked))
    .orderBy(changes.localIndex)
    .all();
  return listLinkedChanges(change, candidates);
}

export function readRejectedChanges(database: SqliteDatabase, limit: number): StoredChange[] {
  return database
    .select()
    .from(changes)
    .where(eq(changes.status, 'rejected'))
    .orderBy(changes.localIndex)
    .limit(limit)
    .all();
}
