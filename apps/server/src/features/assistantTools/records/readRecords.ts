import { compareRecords } from '@workout-meal-log/domain/records';
import { and, eq, inArray, lte, min } from 'drizzle-orm';

import { recordCandidates, type SourcedRecord } from '../../../database/tables/records';
import { hasAiConsent } from '../../garmin';
import type { LogOwner } from '../../logTools';

/** Returns the records among the data that a model may read, newest first. */
export async function readRecords({ database, userId }: LogOwner): Promise<SourcedRecord[]> {
  const { categoryKey, sortValue, maxTiedSortValue, achievedAt, visibility } = recordCandidates;
  const hasConsent = await hasAiConsent(database, userId);
  const isReadable = and(
    eq(recordCandidates.userId, userId),
    inArray(visibility, ['always', hasConsent ? 'withConsent' : 'withoutConsent']),
  );

  const categories = database
    .select({ categoryKey, tieLimit: min(maxTiedSortValue).as('tie_limit') })
    .from(recordCandidates)
    .where(isReadable)
    .groupBy(categoryKey)
    .as('categories');
  // A tie sets no record, so the earliest of the best candidates holds it.
  const earliestBest = database
    .select({ record: recordCandidates.record })
    .from(recordCandidates)
    .where(
      and(isReadable, eq(categoryKey, categories.categoryKey), lte(sortValue, categories.tieLimit)),
    )
    .orderBy(achievedAt)
    .limit(1)
    .as('earliest_best');

  const rows = await database
    .select({ record: earliestBest.record })
    .from(categories)
    .crossJoinLateral(earliestBest);
  return rows.map(({ record }) => record).sort(compareRecords);
}
