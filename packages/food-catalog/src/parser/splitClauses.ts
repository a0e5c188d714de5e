import { FILLED_FOODS } from './categoryGroups';
import { hasCategory } from './lexicon';
import { hasToken, isAmountToken, type Token } from './tokens';
import type { Connector } from './words/grammar';

/** The words about one food, and the connector before them. */
export interface Clause {
  connector: Connector;
  tokens: Token[];
}

const LIST_CONNECTORS: Connector[] = ['and', 'comma'];

export function isListItem(clause: Clause): boolean {
  return LIST_CONNECTORS.includes(clause.connector);
}

/** Of several connectors in a row the last counts: ", no", "with no", "but without". */
function splitAtConnectors(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [{ connector: 'stop', tokens: [] }];
  for (const token of tokens) {
    if (token.kind === 'connector') clauses.push({ connector: token.connector, tokens: [] });
    else clauses.at(-1)?.tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.some(({ kind }) => kind !== 'filler'));
}

/** "Chicken 200 g rice 150 g" has each amount after its food. */
function hasTrailingAmounts(tokens: Token[]): boolean {
  const keyTokens = tokens.filter(({ kind }) => kind === 'food' || kind === 'number');
  return keyTokens[0]?.kind === 'food' && keyTokens.at(-1)?.kind === 'number';
}

/** A food that modifies the next one ("egg sandwich") is directly before it, and rarely plural. */
function startsNewName(previous: Token | undefined, token: Token): boolean {
  if (previous?.kind === 'filler') return true;
  const isDish = token.kind === 'food' && hasCategory(token.match, [...FILLED_FOODS, 'dish']);
  return previous?.kind === 'food' && previous.isPlural && !isDish;
}

/** Splits a list that is written without connectors: "2 eggs 1 toast". */
function splitAtAmounts({ connector, tokens }: Clause): Clause[] {
  const amountsTrail = hasTrailingAmounts(tokens);
  const lastFoodIndex = tokens.map(({ kind }) => kind).lastIndexOf('food');
  let current: Clause = { connector, tokens: [] };
  const clauses = [current];
  for (const [index, token] of tokens.entries()) {
    const startsFood = amountsTrail
      ? !isAmountToken(token) && hasToken(current.tokens, 'number')
      : hasToken([token], 'number', 'article', 'size') || startsNewName(tokens[index - 1], token);
    if (startsFood && index <= lastFoodIndex && hasToken(current.tokens, 'food')) {
      current = { connector: 'comma', tokens: [] };
      clauses.push(current);
    }
    current.tokens.push(token);
  }
  return clauses;
}

export function splitClauses(tokens: Token[]): Clause[] {
  return splitAtConnectors(tokens).flatMap(splitAtAmounts);
}
