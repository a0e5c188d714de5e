import { desc, eq } from 'drizzle-orm';
import { isEqual, sortBy, uniq } from 'es-toolkit';

import { type CatalogFood, FOOD_KINDS } from '../catalogFood';
import { type CatalogDatabase, foodPhrases } from '../schema';
import { extractSearchTerms, toPhrase } from '../terms';
import { correctSearchTerm, hasPrefix } from './correctSearchTerm';
import { matchIndex, readFoodsByRank } from './foodIndex';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 10;
// A shorter last term is almost always unfinished, so its whole-word matches are not preferred.
const MIN_WHOLE_WORD_LENGTH = 3;

/** Returns ranks in this order: exact name, whole words, start of a name, starts of words. */
function findMatchingRanks(database: CatalogDatabase, query: string, limit: number): number[] {
  const phrase = toPhrase(query);
  const terms = uniq(extractSearchTerms(query)).slice(0, MAX_TERM_COUNT);
  const prefixTerms = terms.map((term) => `${term}*`);
  const endsInWholeWord = (terms.at(-1) ?? '').length >= MIN_WHOLE_WORD_LENGTH;
  const phraseRows = database
    .select()
    .from(foodPhrases)
    .where(hasPrefix(foodPhrases.phrase, phrase))
    .orderBy(desc(eq(foodPhrases.phrase, phrase)), foodPhrases.foodRank)
    .limit(limit)
    .all();
  return [
    ...phraseRows.filter((row) => row.phrase === phrase).map((row) => row.foodRank),
    ...(endsInWholeWord ? matchIndex(database, terms, limit) : []),
    ...phraseRows.map((row) => row.foodRank),
    ...matchIndex(database, prefixTerms, limit),
  ];
}

/** Returns common foods, then generic foods, then branded foods. `query` may be any text. */
export function searchFoods(
  database: CatalogDatabase,
  query: string,
  limit: number,
): CatalogFood[] {
  const boundedQuery = query.slice(0, MAX_QUERY_LENGTH);
  const terms = extractSearchTerms(boundedQuery).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return [];

  const ranks = findMatchingRanks(database, boundedQuery, limit);
  const correctedTerms = terms.map((term) => correctSearchTerm(database, term));
  if (!isEqual(correctedTerms, terms)) {
    ranks.push(...findMatchingRanks(database, correctedTerms.join(' '), limit));
  }
  const matches = readFoodsByRank(database, uniq(ranks));
  return sortBy(matches, [(food) => FOOD_KINDS.indexOf(food.kind)]).slice(0, limit);
}
