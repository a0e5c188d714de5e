import { between, type Column, eq, type SQL } from 'drizzle-orm';

import { type CatalogDatabase, vocabulary } from '../schema';
import { findClosestTerm } from '../spelling';

/** A range condition uses the column's index. "~" sorts after every character of a term. */
export function hasPrefix(column: Column, prefix: string): SQL {
  return between(column, prefix, `${prefix}~`);
}

export function isKnownTerm(database: CatalogDatabase, term: string): boolean {
  return database.select().from(vocabulary).where(eq(vocabulary.term, term)).all().length > 0;
}

function isKnownPrefix(database: CatalogDatabase, term: string): boolean {
  const query = database.select().from(vocabulary).where(hasPrefix(vocabulary.term, term));
  return query.limit(1).all().length > 0;
}

/** Returns the most likely term that `term` is a typo of, or `term` itself. */
export function correctSearchTerm(database: CatalogDatabase, term: string): string {
  if (isKnownPrefix(database, term)) return term;
  const candidates = database
    .select({ term: vocabulary.term })
    .from(vocabulary)
    .where(hasPrefix(vocabulary.term, term.charAt(0)))
    .orderBy(vocabulary.bestRank)
    .all()
    .map((row) => row.term);
  return findClosestTerm(term, candidates) ?? term;
}
