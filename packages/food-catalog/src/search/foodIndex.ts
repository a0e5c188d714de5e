import { inArray, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { CatalogFood } from '../catalogFood';
import { toCatalogFood } from '../readFood';
import { type CatalogDatabase, foodIndex, foods } from '../schema';

/** FTS4 returns rows in `docid` order, which is the order of rank. */
export function matchIndex(database: CatalogDatabase, terms: string[], limit: number): number[] {
  return database
    .select({ rank: foodIndex.docid })
    .from(foodIndex)
    .where(sql`${foodIndex} match ${terms.join(' ')}`)
    .limit(limit)
    .all()
    .map((row) => row.rank);
}

export function readFoodsByRank(database: CatalogDatabase, ranks: number[]): CatalogFood[] {
  const rows = database.select().from(foods).where(inArray(foods.rank, ranks)).all();
  return sortBy(rows, [(row) => ranks.indexOf(row.rank)]).map(toCatalogFood);
}
