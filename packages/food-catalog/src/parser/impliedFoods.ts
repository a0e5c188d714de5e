import type { Lexicon } from './lexicon';
import type { Clause } from './splitClauses';
import { hasToken, type Token } from './tokens';
import type { Connector } from './words/grammar';

/** The noun that is left out after a connector: "tuna on white", "latte with skim". */
const OMITTED_NOUNS: Partial<Record<Connector, string>> = { on: 'bread', with: 'milk' };

function findImpliedPhrase(connector: Connector, { kind, phrase }: Token): string | undefined {
  // Some units and brands name a food when they stand alone: "two pints", "a KFC".
  if (kind === 'unit' || kind === 'brand') return phrase;
  const omittedNoun = OMITTED_NOUNS[connector];
  return omittedNoun && `${phrase} ${omittedNoun}`;
}

/** Adds the food that the last word of a clause implies, if the clause names none. */
export function addImpliedFood(lexicon: Lexicon, clause: Clause): Clause {
  const { connector, tokens } = clause;
  const lastToken = tokens.filter(({ kind }) => kind !== 'filler').at(-1);
  const otherTokens = tokens.filter((token) => token !== lastToken);
  if (!lastToken || lastToken.kind === 'food' || hasToken(otherTokens, 'food', 'unknown'))
    return clause;

  const phrase = findImpliedPhrase(connector, lastToken);
  const match = phrase && lexicon.findByPhrase(phrase);
  if (!match) return clause;
  const keptTokens = lastToken.kind === 'unit' ? tokens : otherTokens;
  return {
    connector,
    tokens: [...keptTokens, { ...lastToken, kind: 'food', match, isPlural: false }],
  };
}
