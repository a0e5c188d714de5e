import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { garminLinks } from '../../database/tables/garmin';

/**
 * Matches the rows of `workouts` or `workoutSamples` that the coach and assistants may read: those
 * from Garmin only while the user is linked and has consented.
 */
export function matchAiReadable(table: { userId: AnyPgColumn; source: AnyPgColumn }): SQL {
  return sql`(${table.source} <> 'garmin' or exists (
    select from ${garminLinks}
    where ${garminLinks.userId} = ${table.userId} and ${garminLinks.allowsAiAccess}
  ))`;
}
