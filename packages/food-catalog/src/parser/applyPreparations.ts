import { capitalize, sumBy } from 'es-toolkit';

import { toPhrase } from '../terms';
import { PLAIN_FOODS } from './categoryGroups';
import { type FoodMatch, hasCategory, type Lexicon } from './lexicon';
import { changeRecipe } from './recipes';
import type { Clause } from './splitClauses';
import { filterTokens, type FoodToken, type Token } from './tokens';
import type { Preparation } from './words/preparations';
import { WHOLE_SIZE } from './words/sizes';

const ALREADY_FRIED_NAME = /fried|fries|nuggets|tenders|schnitzel|bacon|sausage/i;

/** Finds the common food for a preparation in any word order: "rice, dry", "dry basmati". */
function findVariant(
  lexicon: Lexicon,
  token: FoodToken,
  { words }: Preparation,
): FoodMatch | undefined {
  const foodPhrases = [toPhrase(token.match.food.name), token.phrase];
  return foodPhrases
    .flatMap((phrase) => words.map((word) => lexicon.findByPhrase(`${toPhrase(word)} ${phrase}`)))
    .find((variant) => variant !== undefined);
}

/** Mixes the cooking fat or coating into a plain food. The weight of a portion is unchanged. */
function mixInAdditions(
  lexicon: Lexicon,
  match: FoodMatch,
  { words, additions }: Preparation,
): FoodMatch {
  const { name } = match.food;
  const isUnchanged = lexicon.findByPhrase(toPhrase(name)) === match;
  const isPlain = isUnchanged && hasCategory(match, PLAIN_FOODS) && !ALREADY_FRIED_NAME.test(name);
  if (!additions || !isPlain) return match;
  const share = 1 - sumBy(additions, (addition) => addition.share);
  const preparedName = capitalize([words[0], name].join(' '));
  return changeRecipe(lexicon, match, preparedName, [{ name, share }, ...additions]);
}

/** A descriptor can select a variant too: "rice, brown", "milk (whole)". */
function readPreparation(token: Token): Preparation | undefined {
  if (token.kind === 'preparation') return token.preparation;
  const isWhole = token.kind === 'size' && token.size === WHOLE_SIZE;
  return token.kind === 'descriptor' || isWhole ? { words: [token.phrase] } : undefined;
}

/** Applies each preparation to the food after it, or else to the last food of the clause. */
export function applyPreparations(lexicon: Lexicon, clause: Clause): Clause {
  const tokens = [...clause.tokens];
  // The nearest word applies first, so "raw lean mince" finds "lean" and then "raw lean".
  for (const token of [...clause.tokens].reverse()) {
    const preparation = readPreparation(token);
    if (!preparation) continue;
    const foodTokens = filterTokens(tokens, 'food');
    const target = foodTokens.find(({ start }) => start > token.start) ?? foodTokens.at(-1);
    if (!target) break;
    const variant = findVariant(lexicon, target, preparation);
    if (!variant && preparation.requiresVariant) {
      tokens[tokens.indexOf(token)] = { ...token, kind: 'unknown' };
    } else {
      const match = variant ?? mixInAdditions(lexicon, target.match, preparation);
      tokens[tokens.indexOf(target)] = { ...target, match };
    }
  }
  return { ...clause, tokens };
}
