import type { Instant } from '@workout-meal-log/domain/dates';
import { getCategoryKey, type RecordCategory } from '@workout-meal-log/domain/records';
import { and, eq, gt, gte, sql } from 'drizzle-orm';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { ONE_ROW } from '../../database/oneRow';
import { exerciseResults } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { deleteBetterCandidates, insertCandidate, readEarlierBest } from './candidateQueries';

const getNextHeavierStatement = cachePerDatabase((database) => {
  const { workoutId, exerciseId, date, startedAt, weightKg } = exerciseResults;
  // The comparison with `weightKg` excludes null, which the column's type allows.
  return database
    .select({ id: workoutId, date, startedAt, weightKg: sql<number>`${weightKg}` })
    .from(exerciseResults)
    .where(
      and(
        eq(exerciseId, sql.placeholder('exerciseId')),
        gte(startedAt, sql.placeholder('startedAt')),
        gt(weightKg, sql.placeholder('weightKg')),
      ),
    )
    .orderBy(startedAt, weightKg)
    .limit(ONE_ROW)
    .prepare();
});

/**
 * Rebuilds the `heaviest` candidates of an exercise from `startedAt` on, and returns their category
 * key. Each beats all earlier ones, so those to replace are the ones above the earlier best.
 */
export function refreshHeaviestCandidates(
  database: SqliteDatabase,
  exerciseId: string,
  startedAt: Instant,
): string {
  const category: RecordCategory = {
    metric: 'heaviest',
    exerciseId,
    workoutType: null,
    segmentM: null,
  };
  const categoryKey = getCategoryKey(category);
  const earlierBestKg = readEarlierBest(database, categoryKey, startedAt) ?? 0;
  deleteBetterCandidates(database, { value: earlierBestKg, ...category });

  const selectNextHeavier = getNextHeavierStatement(database);
  let result = selectNextHeavier.get({ exerciseId, startedAt, weightKg: earlierBestKg });
  while (result) {
    insertCandidate(database, result, { value: result.weightKg, ...category });
    result = selectNextHeavier.get({ exerciseId, ...result });
  }
  return categoryKey;
}
