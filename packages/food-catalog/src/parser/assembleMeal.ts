import { isStated } from './amount';
import { absorbFood, clearDefaultFillings, excludeFood, setIngredientAmount } from './changeHost';
import { isToppingOf, resolveFillingServing, resolveOwnServing } from './impliedServings';
import { type FoodMatch, hasCategory, type Lexicon } from './lexicon';
import type { MealPart, Mention } from './mention';
import { readMentions } from './readMentions';
import { type Clause, isListItem } from './splitClauses';
import { hasToken } from './tokens';

/** How a food relates to the last food that was named by itself, its host. */
type Relation = 'separate' | 'included' | 'excluded';

interface Entry {
  mention: Mention;
  clause: Clause;
  /** The entry whose serving decides this one's. */
  host?: Entry;
}

function findRelation(
  clause: Clause,
  mention: Mention,
  previous: Relation,
  host?: Entry,
): Relation {
  const { connector } = clause;
  const { match } = mention.token;
  if (connector === 'without') return 'excluded';
  if (connector === 'or') return previous;
  if (!host) return 'separate';
  const hostMatch = host.mention.token.match;
  // In "eggs on toast with butter" the toast is the next host.
  if (connector === 'on') return hasCategory(hostMatch, ['sandwich']) ? 'included' : 'separate';
  if (hasCategory(match, ['hotDrink', 'sandwich'])) return 'separate';
  if (connector === 'with') return 'included';
  if (!isListItem(clause)) return 'separate';
  if (previous === 'excluded') {
    // "No milk and sugar" excludes both, but "no cheese and fries" has fries.
    const isBareCondiment = hasCategory(match, ['condiment']) && !isStated(mention.amount);
    return connector === 'and' && isBareCondiment ? 'excluded' : 'separate';
  }
  // "Coffee, milk and sugar".
  const isInDrink = hasCategory(hostMatch, ['hotDrink']) && isToppingOf(hostMatch, mention.token);
  return isInDrink ? 'included' : previous;
}

function setMatch(entry: Entry, match: FoodMatch): void {
  entry.mention = { ...entry.mention, token: { ...entry.mention.token, match } };
}

function findAbsorbingMatch(
  lexicon: Lexicon,
  host: Mention,
  { mention, clause }: Entry,
): FoodMatch | undefined {
  if (hasToken(clause.tokens, 'extra')) return undefined;
  return isStated(mention.amount) && clause.connector !== 'on'
    ? setIngredientAmount(lexicon, host, mention)
    : absorbFood(lexicon, host.token.match, mention.token);
}

/** Changes `host` to suit the included food. Returns the food's entry, unless it is absorbed. */
function includeFood(lexicon: Lexicon, host: Entry, entry: Entry): Entry[] {
  const { token, amount } = entry.mention;
  setMatch(host, clearDefaultFillings(lexicon, host.mention.token.match, token));
  const absorbingMatch = findAbsorbingMatch(lexicon, host.mention, entry);
  if (absorbingMatch) {
    setMatch(host, absorbingMatch);
    return [];
  }
  const hasQuantity = isStated({ ...amount, size: undefined });
  const isTopping = !hasQuantity && isToppingOf(host.mention.token.match, token);
  return [isTopping ? { ...entry, host } : entry];
}

function listEntries(lexicon: Lexicon, clauses: Clause[]): Entry[] {
  const candidates = clauses.flatMap((clause) =>
    readMentions(lexicon, clause.tokens).map((mention) => ({ mention, clause })),
  );
  const entries: Entry[] = [];
  let host: Entry | undefined;
  let relation: Relation = 'separate';
  for (const entry of candidates) {
    relation = findRelation(entry.clause, entry.mention, relation, host);
    if (relation === 'separate') {
      host = entry;
      entries.push(entry);
    } else if (host && relation === 'included') {
      entries.push(...includeFood(lexicon, host, entry));
    } else if (host) {
      setMatch(host, excludeFood(lexicon, host.mention.token.match, entry.mention.token));
    }
  }
  return entries;
}

function toOwnPart({ mention }: Entry): MealPart {
  return { token: mention.token, serving: resolveOwnServing(mention) };
}

function listParts(entry: Entry): MealPart[] {
  const { token, amount, fillings } = entry.mention;
  const part = entry.host
    ? { token, serving: resolveFillingServing(toOwnPart(entry.host), token.match, amount.size) }
    : toOwnPart(entry);
  const fillingParts = fillings.map((filling) => ({
    token: filling,
    serving: resolveFillingServing(part, filling.match),
  }));
  return [part, ...fillingParts];
}

/** Relates the foods of all clauses to each other. Returns the parts that each clause adds. */
export function assembleMeal(lexicon: Lexicon, clauses: Clause[]): Map<Clause, MealPart[]> {
  const partsByClause = new Map<Clause, MealPart[]>(clauses.map((clause) => [clause, []]));
  for (const entry of listEntries(lexicon, clauses)) {
    partsByClause.get(entry.clause)?.push(...listParts(entry));
  }
  return partsByClause;
}
