import { between, type Column, desc, type SQL } from 'drizzle-orm';

import { type CatalogDatabase, vocabulary } from '../schema';
import { findClosestTerm } from '../spelling';

/** A range condition uses the column's index. "~" sorts after every character of a term. */
export function hasPrefix(column: Column, prefix: string): SQL {
  return between(column, prefix, `${prefix}~`);
}

function isKnownPrefix(database: CatalogDatabase, term: string): boolean {
  const query = database.select().from(vocabulary).where(hasPrefix(vocabulary.term, term));
  return query.limit(1).all().length > 0;
}

/** Returns the most frequent term that `term` is a typo of, or `term` itself. */
export function correctSearchTerm(database: CatalogDatabase, term: string): string {
  if (isKnownPrefix(database, term)) return term;
  const candidates = database
    .select({ term: vocabulary.term })
    .from(vocabulary)
    .where(hasPrefix(vocabulary.term, term.charAt(0)))
    .orderBy(desc(vocabulary.foodCount))
    .all()
    .map((row) => row.term);
  return findClosestTerm(term, candidates) ?? term;
}
