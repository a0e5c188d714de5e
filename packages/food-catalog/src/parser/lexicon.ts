import { eq } from 'drizzle-orm';
import { groupBy, memoize, uniq } from 'es-toolkit';

import type { CatalogFood } from '../catalogFood';
import type { FoodCategory, FoodTraits } from '../foodTraits';
import { toCatalogFood } from '../readFood';
import { type CatalogDatabase, foodPhrases, foods } from '../schema';
import { toPhrase } from '../terms';

export interface FoodMatch {
  food: CatalogFood;
  /** `null` for a generic food. */
  traits: FoodTraits | null;
}

/** The phrases of the common foods, in memory because a sentence tries hundreds of them. */
export interface Lexicon {
  database: CatalogDatabase;
  /** The terms of all phrases by their first letter, those of staples first. */
  termsByInitial: Partial<Record<string, string[]>>;
  findByPhrase: (phrase: string) => FoodMatch | undefined;
  /** `name` is the name of a common food. */
  getByName: (name: string) => FoodMatch;
}

const lexiconByDatabase = new WeakMap<CatalogDatabase, Lexicon>();

export function hasCategory({ traits }: FoodMatch, categories: FoodCategory[]): boolean {
  return traits !== null && categories.includes(traits.category);
}

function loadLexicon(database: CatalogDatabase): Lexicon {
  const rows = database.select().from(foodPhrases).orderBy(foodPhrases.foodRank).all();
  const rankByPhrase = new Map(rows.map((row) => [row.phrase, row.foodRank]));
  const terms = uniq(rows.flatMap((row) => row.phrase.split(' ')));

  const findByRank = memoize((rank: number) => {
    const row = database.select().from(foods).where(eq(foods.rank, rank)).get();
    return row && { food: toCatalogFood(row), traits: row.traits };
  });

  function findByPhrase(phrase: string): FoodMatch | undefined {
    const rank = rankByPhrase.get(phrase);
    return rank === undefined ? undefined : findByRank(rank);
  }

  const getByName = memoize((name: string) => {
    const match = findByPhrase(toPhrase(name));
    if (!match) throw new Error(`The catalog has no common food named "${name}"`);
    return match;
  });

  const termsByInitial = groupBy(terms, (term) => term.charAt(0));
  return { database, termsByInitial, findByPhrase, getByName };
}

export function getLexicon(database: CatalogDatabase): Lexicon {
  const lexicon = lexiconByDatabase.get(database) ?? loadLexicon(database);
  lexiconByDatabase.set(database, lexicon);
  return lexicon;
}
