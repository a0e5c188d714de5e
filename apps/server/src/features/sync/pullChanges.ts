import { MAX_PAGE_CHANGE_COUNT, type PullResponse, takePage } from '@workout-meal-log/domain/api';
import { and, between, eq, type SQL } from 'drizzle-orm';

import { changeColumns, readLastSequence } from '../../database/changeLog';
import type { Database } from '../../database/connection';
import { changes } from '../../database/tables/changes';

function matchPage(userId: string, cursor: number, changeCount: number): SQL | undefined {
  return and(
    eq(changes.userId, userId),
    between(changes.sequence, cursor + 1, cursor + changeCount),
  );
}

/** Returns the next page of changes whose sequence is above `cursor`. */
export async function pullChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  const lastSequence = await readLastSequence(database, userId);
  if (lastSequence <= cursor) return { changes: [], lastSequence };

  // Reading the sizes first avoids loading large changes that would not fit the page.
  const sizes = await database
    .select({ entity: changes.entity, sizeBytes: changes.sizeBytes })
    .from(changes)
    .where(matchPage(userId, cursor, Math.min(lastSequence - cursor, MAX_PAGE_CHANGE_COUNT)))
    .orderBy(changes.sequence);
  const changeCount = takePage(sizes).length;

  const page = await database
    .select({ sequence: changes.sequence, change: changeColumns })
    .from(changes)
    .where(matchPage(userId, cursor, changeCount))
    .orderBy(changes.sequence);
  return { changes: page, lastSequence };
}
