import { desc, eq } from 'drizzle-orm';
import { isEqual, partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import { type CatalogFood, FOOD_KINDS } from '../catalogFood';
import { type CatalogDatabase, foodPhrases } from '../schema';
import { extractSearchTerms, toPhrase } from '../terms';
import { matchIndex, readFoodsByRank } from './foodIndex';
import { correctSearchTerm, hasPrefix, isKnownTerm } from './vocabulary';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 10;
// A shorter last term is almost always unfinished, so its whole-word matches are not preferred.
const MIN_WHOLE_WORD_LENGTH = 3;
// A known word of this length or less may still abbreviate another, as "chick" does.
const MAX_ABBREVIATION_LENGTH = 5;

interface Match {
  food: CatalogFood;
  /** The query is a part of one of the food's aliases, and not of its name. */
  isPartialAlias: boolean;
}

function isWholeWord(database: CatalogDatabase, term: string): boolean {
  return term.length >= MIN_WHOLE_WORD_LENGTH && isKnownTerm(database, term);
}

/** FTS4 reads every match of a prefix before it returns the first, so finished words stay whole. */
function toPrefixTerms(database: CatalogDatabase, terms: string[]): string[] {
  return terms.map((term, index) => {
    const mayBeUnfinished = index === terms.length - 1 || term.length <= MAX_ABBREVIATION_LENGTH;
    return mayBeUnfinished || !isKnownTerm(database, term) ? `${term}*` : term;
  });
}

/** Such a result looks unrelated ("ban" finds Sausage through "banger"), so it ranks low. */
function matchesOnlyByAlias(food: CatalogFood, terms: string[]): boolean {
  if (food.kind !== 'common') return false;
  const nameTerms = extractSearchTerms(food.name);
  return !terms.every((term) => nameTerms.some((nameTerm) => nameTerm.startsWith(term)));
}

/** The order is: exact name or alias, whole words, start of a name, starts of words. */
function findMatches(database: CatalogDatabase, query: string, limit: number): Match[] {
  const phrase = toPhrase(query);
  const terms = uniq(extractSearchTerms(query)).slice(0, MAX_TERM_COUNT);
  const phraseRows = database
    .select()
    .from(foodPhrases)
    .where(hasPrefix(foodPhrases.phrase, phrase))
    .orderBy(desc(eq(foodPhrases.phrase, phrase)), foodPhrases.isAlias, foodPhrases.foodRank)
    .limit(limit)
    .all();
  const exactRanks = phraseRows.filter((row) => row.phrase === phrase).map((row) => row.foodRank);
  const foods = readFoodsByRank(database, [
    ...exactRanks,
    ...(isWholeWord(database, terms.at(-1) ?? '') ? matchIndex(database, terms, limit) : []),
    ...phraseRows.map((row) => row.foodRank),
    ...matchIndex(database, toPrefixTerms(database, terms), limit),
  ]);
  const matches = foods.map((food, index) => ({
    food,
    isPartialAlias: index >= exactRanks.length && matchesOnlyByAlias(food, terms),
  }));
  return partition(matches, (match) => !match.isPartialAlias).flat();
}

/**
 * One word of an alias is weak evidence ("banana" in Sundae's "banana split"), so it ranks below
 * every name. Several words describe the common food well, so it stays above the generic foods.
 */
function getSortGroup({ food, isPartialAlias }: Match, termCount: number): number {
  return isPartialAlias && termCount === 1 ? FOOD_KINDS.length : FOOD_KINDS.indexOf(food.kind);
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

  const matches = findMatches(database, boundedQuery, limit);
  const correctedTerms = terms.map((term) => correctSearchTerm(database, term));
  if (!isEqual(correctedTerms, terms)) {
    matches.push(...findMatches(database, correctedTerms.join(' '), limit));
  }
  const uniqueMatches = uniqBy(matches, ({ food }) => food.id);
  const sortedMatches = sortBy(uniqueMatches, [(match) => getSortGroup(match, terms.length)]);
  return sortedMatches.slice(0, limit).map(({ food }) => food);
}
