import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '../../database/connection';
import { garminLinks } from '../../database/tables/garmin';
import { readLinkRow } from './link/linkQueries';

export async function hasAiConsent(executor: QueryExecutor, userId: string): Promise<boolean> {
  const link = await readLinkRow(executor, userId);
  return link?.allowsAiAccess ?? false;
}

/**
 * Matches the rows of `workouts` or `workoutSamples` that the coach and assistants may read: those
 * from Garmin only while the user is linked and has consented.
 */
export function matchAiReadable(table: { userId: AnyPgColumn; source: SQLWrapper }): SQL {
  return sql`(${table.source} <> 'garmin' or exists (
    select from ${garminLinks}
    where ${garminLinks.userId} = ${table.userId} and ${garminLinks.allowsAiAccess}
  ))`;
}
