import type { SyncCursor } from '@workout-meal-log/domain/api';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { cacheStatement } from '../../database/statements';
import { changes } from '../../database/tables/changes';
import { ApiError } from '../../http/errors';

const getChangeIdSelect = cacheStatement((executor) =>
  executor
    .select({ id: changes.id })
    .from(changes)
    .where(
      and(
        eq(changes.userId, sql.placeholder('userId')),
        eq(changes.sequence, sql.placeholder('cursor')),
      ),
    ),
);

/** After a restore from a backup, a phone's cursor can name a change that the server has lost. */
export async function assertCursorIsCurrent(
  database: Database,
  userId: string,
  { cursor, cursorChangeId }: Partial<SyncCursor>,
): Promise<void> {
  if (cursor === undefined || cursorChangeId === undefined) return;

  const [change] = await getChangeIdSelect(database).execute({ userId, cursor });
  if (change?.id !== cursorChangeId) {
    throw new ApiError('staleCursor', `The change at cursor ${cursor} is not ${cursorChangeId}`);
  }
}
