import { FILLED_FOODS, FILLINGS, HOST_FOODS } from './categoryGroups';
import { hasCategory, type Lexicon } from './lexicon';
import { type Clause, isListItem } from './splitClauses';
import { filterTokens, type FoodToken, hasToken, isAmountToken } from './tokens';

function isNegated({ connector }: Clause): boolean {
  return connector === 'without';
}

function hasMeasure({ tokens }: Clause): boolean {
  return filterTokens(tokens, 'unit').some(({ unit }) => unit.isMeasure);
}

/** "Chicken, grilled, 200 g": a clause without a food describes the food before it. */
function describesPrevious(previous: Clause, clause: Clause): boolean {
  if (hasToken(clause.tokens, 'food', 'unknown')) return false;
  if (isNegated(clause))
    return !clause.tokens.some(isAmountToken) && !hasToken(clause.tokens, 'preparation');
  if (!hasToken(clause.tokens, 'number')) return !hasToken(clause.tokens, 'article');
  return hasMeasure(clause) ? !hasMeasure(previous) : !hasToken(previous.tokens, 'number');
}

/** "Two large, ripe bananas": the clause before the comma describes the food after it. */
function describesNext(previous: Clause, clause: Clause): boolean {
  if (hasToken(previous.tokens, 'food', 'unknown') || isNegated(previous) || isNegated(clause))
    return false;
  return !previous.tokens.some(isAmountToken) || !hasToken(clause.tokens, 'number', 'article');
}

function startsWithFilling(lexicon: Lexicon, { phrase }: FoodToken): boolean {
  const filling = lexicon.findByPhrase(phrase.split(' ').slice(0, -1).join(' '));
  return filling !== undefined && hasCategory(filling, FILLINGS);
}

/** Matches the end of a name such as "turkey and swiss sandwich". */
function endsFillingList(lexicon: Lexicon, clause: Clause): boolean {
  const foodTokens = filterTokens(clause.tokens, 'food');
  const head = foodTokens.at(-1);
  if (!head || !isListItem(clause)) return false;
  if (clause.tokens.some((token) => isAmountToken(token) && token.start < head.start)) return false;
  if (foodTokens.length === 1) {
    return hasCategory(head.match, FILLED_FOODS) && startsWithFilling(lexicon, head);
  }
  return hasCategory(head.match, HOST_FOODS) || head.match.traits?.baseName !== undefined;
}

function isBareFilling(clause: Clause): boolean {
  const foodTokens = filterTokens(clause.tokens, 'food');
  return (
    !isNegated(clause) &&
    clause.tokens.at(-1)?.kind === 'food' &&
    !hasMeasure(clause) &&
    foodTokens.every(({ match, isPlural }) => !isPlural && hasCategory(match, FILLINGS))
  );
}

function areOneFood(lexicon: Lexicon, previous: Clause, clause: Clause): boolean {
  return (
    describesNext(previous, clause) || (isBareFilling(previous) && endsFillingList(lexicon, clause))
  );
}

/** Rejoins the clauses whose connector is inside the description of one food. */
export function joinClauses(lexicon: Lexicon, clauses: Clause[]): Clause[] {
  const joined: Clause[] = [];
  for (let clause of clauses) {
    let previous = joined.at(-1);
    while (
      previous &&
      (describesPrevious(previous, clause) || areOneFood(lexicon, previous, clause))
    ) {
      clause = { connector: previous.connector, tokens: [...previous.tokens, ...clause.tokens] };
      joined.pop();
      previous = joined.at(-1);
    }
    joined.push(clause);
  }
  return joined;
}
