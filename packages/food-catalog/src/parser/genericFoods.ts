import { isSubset } from 'es-toolkit';

import type { CatalogFood } from '../catalogFood';
import { matchIndex, readFoodsByRank } from '../search/foodIndex';
import { extractSearchTerms } from '../terms';
import type { Lexicon } from './lexicon';
import type { Clause } from './splitClauses';
import { hasToken, type Token } from './tokens';

const MAX_CANDIDATE_COUNT = 20;
const SEARCHABLE_PHRASE = /^[a-z]{3,}(?: [a-z]+){0,4}$/;

// USDA files some foods under their class, as in "Fish, pike, northern, cooked".
const CLASS_PREFIX =
  /^(?:Beverages|Candies|Cheese|Crustaceans|Fish|Game meat|Mollusks|Mushrooms|Nuts|Seeds|Snacks|Spices), /;
const ANIMAL_NAME = /^(?:Crustaceans|Fish|Mollusks), |\bmeat\b/;

/** A word from the middle of a description ("frozen", "solids") does not name the food. */
function isNamedBy(food: CatalogFood, terms: string[]): boolean {
  const [mainName = ''] = food.name.replace(CLASS_PREFIX, '').split(/[,(]/);
  return food.kind === 'generic' && isSubset(terms, extractSearchTerms(mainName));
}

function findGenericFood({ database }: Lexicon, phrase: string): CatalogFood | undefined {
  if (!SEARCHABLE_PHRASE.test(phrase)) return undefined;
  const terms = phrase.split(' ');
  const matches = readFoodsByRank(database, matchIndex(database, terms, MAX_CANDIDATE_COUNT));
  const candidates = matches.filter((food) => isNamedBy(food, terms));
  const cookedAnimal = candidates.find(
    ({ name }) => ANIMAL_NAME.test(name) && name.includes('cooked'),
  );
  return cookedAnimal ?? candidates[0];
}

/** Replaces a clause's food words with a generic USDA food, if that explains its unknown words. */
export function matchGenericFood(lexicon: Lexicon, clause: Clause): Clause {
  if (!hasToken(clause.tokens, 'unknown')) return clause;
  const nameTokens = clause.tokens.filter(({ kind }) => kind === 'unknown' || kind === 'food');
  const phrase = nameTokens.map((token) => token.phrase).join(' ');
  const food = findGenericFood(lexicon, phrase);
  if (!food) return clause;
  const tokens = clause.tokens.map((token): Token => {
    if (token === nameTokens.at(-1)) {
      return { ...token, kind: 'food', phrase, match: { food, traits: null }, isPlural: false };
    }
    return nameTokens.includes(token) ? { ...token, kind: 'descriptor' } : token;
  });
  return { ...clause, tokens };
}
