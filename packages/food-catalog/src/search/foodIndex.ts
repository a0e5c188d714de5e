import { inArray, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { CatalogFood } from '../catalogFood';
import { toCatalogFood } from '../readFood';
import { brandedIndex, type CatalogDatabase, foodIndex, foods, type SearchIndex } from '../schema';

/** FTS4 returns rows in `docid` order, which is the order of rank. */
function queryIndex(
  database: CatalogDatabase,
  index: SearchIndex,
  terms: string[],
  limit: number,
): number[] {
  return database
    .select({ rank: index.docid })
    .from(index)
    .where(sql`${index} match ${terms.join(' ')}`)
    .limit(limit)
    .all()
    .map((row) => row.rank);
}

/** Returns the best `limit` ranks. Branded foods rank last, so they only fill what is left. */
export function matchIndex(database: CatalogDatabase, terms: string[], limit: number): number[] {
  const ranks = queryIndex(database, foodIndex, terms, limit);
  if (ranks.length === limit) return ranks;
  return [...ranks, ...queryIndex(database, brandedIndex, terms, limit - ranks.length)];
}

export function readFoodsByRank(database: CatalogDatabase, ranks: number[]): CatalogFood[] {
  const rows = database.select().from(foods).where(inArray(foods.rank, ranks)).all();
  return sortBy(rows, [(row) => ranks.indexOf(row.rank)]).map(toCatalogFood);
}
