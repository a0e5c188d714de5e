import { TIE_TOLERANCES } from '@workout-meal-log/domain/records';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { ONE_ROW } from '../../database/oneRow';
import { prepareInsert } from '../../database/rows';
import { personalRecords, recordCandidates } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const getStatements = cachePerDatabase((database) => {
  const { sortValue, achievedAt } = recordCandidates;
  const matchesCategory = eq(recordCandidates.categoryKey, sql.placeholder('categoryKey'));
  const isEarlierTie = and(
    gt(sortValue, sql.placeholder('sortValue')),
    lte(sortValue, sql.placeholder('maxSortValue')),
    lt(achievedAt, sql.placeholder('achievedAt')),
  );
  return {
    selectBest: database
      .select()
      .from(recordCandidates)
      .where(matchesCategory)
      .orderBy(sortValue, achievedAt)
      .limit(ONE_ROW)
      .prepare(),
    selectEarlierTie: database
      .select()
      .from(recordCandidates)
      .where(and(matchesCategory, isEarlierTie))
      .orderBy(achievedAt)
      .limit(ONE_ROW)
      .prepare(),
    deleteRecord: database
      .delete(personalRecords)
      .where(eq(personalRecords.categoryKey, sql.placeholder('categoryKey')))
      .prepare(),
    insertRecord: prepareInsert(database, personalRecords),
  };
});

/** Sets the record of a category to the earliest of its best candidates, or deletes it. */
export function refreshRecord(database: SqliteDatabase, categoryKey: string): void {
  const { selectBest, selectEarlierTie, deleteRecord, insertRecord } = getStatements(database);
  deleteRecord.run({ categoryKey });
  const best = selectBest.get({ categoryKey });
  if (!best) return;

  const maxSortValue = best.sortValue + TIE_TOLERANCES[best.metric];
  insertRecord(selectEarlierTie.get({ ...best, maxSortValue }) ?? best);
}
