import type { FoodMatch } from './lexicon';
import type { TextSpan } from './splitWords';
import type { GrammarMeaning } from './words/grammar';

interface FoodMeaning {
  kind: 'food';
  match: FoodMatch;
  isPlural: boolean;
}

export type Meaning = GrammarMeaning | FoodMeaning | { kind: 'unknown' };

/** One or more words with one meaning. `phrase` holds their terms. */
export type Token = Meaning & TextSpan & { phrase: string };
export type FoodToken = Token & FoodMeaning;

export function filterTokens<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
): (Token & { kind: Kind })[] {
  return tokens.filter((token): token is Token & { kind: Kind } => token.kind === kind);
}

export function hasToken(tokens: Token[], ...kinds: Token['kind'][]): boolean {
  return tokens.some((token) => kinds.includes(token.kind));
}

export function isAmountToken(token: Token): boolean {
  return hasToken([token], 'number', 'article', 'unit', 'size', 'times');
}
