import type { Change, RowReference } from '@workout-meal-log/domain/changes';
import { and, ne } from 'drizzle-orm';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { matchesRowReference } from '../../database/changeLog';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const getHistoryStatement = cachePerDatabase((database) =>
  database
    .select({ id: changes.id, actor: changes.actor, undoesChangeId: changes.undoesChangeId })
    .from(changes)
    .where(and(matchesRowReference, ne(changes.status, 'rejected')))
    .orderBy(changes.localIndex)
    .prepare(),
);

/** Returns the changes of a row, oldest first. */
export function readRowHistory(
  database: SqliteDatabase,
  { entity, entityId }: RowReference,
): Pick<Change, 'id' | 'actor' | 'undoesChangeId'>[] {
  return getHistoryStatement(database).all({ entity, entityId });
}

/** Whether another actor made the row's last change. The health sync leaves such a row alone. */
export function isEditedInApp(database: SqliteDatabase, reference: RowReference): boolean {
  const lastChange = readRowHistory(database, reference).at(-1);
  return lastChange !== undefined && lastChange.actor !== 'health';
}

/** Whether the row's last change undoes a change of the health sync. */
export function isUndoneInApp(database: SqliteDatabase, reference: RowReference): boolean {
  const history = readRowHistory(database, reference);
  const undoneChangeId = history.at(-1)?.undoesChangeId;
  return history.some(({ id, actor }) => id === undoneChangeId && actor === 'health');
}
