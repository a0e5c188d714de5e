import type { CatalogDatabase } from '../schema';
import { applyPreparations } from './applyPreparations';
import { assembleMeal } from './assembleMeal';
import { matchGenericFood } from './genericFoods';
import { addImpliedFood } from './impliedFoods';
import { joinClauses } from './joinClauses';
import { getLexicon, type Lexicon } from './lexicon';
import type { MealPart } from './mention';
import { mergeNumbers } from './mergeNumbers';
import { MAX_MEAL_TEXT_LENGTH, type ParsedMeal } from './parsedMeal';
import { getWeightG } from './serving';
import { type Clause, splitClauses } from './splitClauses';
import { tokenizeText } from './tokenizeText';
import { filterTokens, hasToken, type Token } from './tokens';

// More than this is a mistake, such as "200 rice" with the unit left out.
const MAX_ITEM_WEIGHT_G = 5000;

function readClauses(lexicon: Lexicon, text: string): Clause[] {
  const clauses = splitClauses(mergeNumbers(tokenizeText(lexicon, text)))
    .map((clause) => addImpliedFood(lexicon, clause))
    .map((clause) => matchGenericFood(lexicon, clause));
  return joinClauses(lexicon, clauses).map((clause) => applyPreparations(lexicon, clause));
}

function hasPlausibleWeight({ serving }: MealPart): boolean {
  const weightG = getWeightG(serving);
  return weightG > 0 && weightG <= MAX_ITEM_WEIGHT_G;
}

function listTypedWords(text: string, tokens: Token[]): string[] {
  return tokens.flatMap(({ start, end }) => text.slice(start, end).match(/\S+/g) ?? []);
}

function describeClause(text: string, clause: Clause, parts: MealPart[]): ParsedMeal {
  const tokens = clause.tokens.filter(({ kind }) => kind !== 'filler');
  const describesNothing =
    !hasToken(tokens, 'food', 'unknown') && tokens.some(({ kind }) => kind !== 'article');
  if (describesNothing || !parts.every(hasPlausibleWeight)) {
    return { items: [], unmatchedWords: listTypedWords(text, tokens) };
  }
  const sourceText = text.slice(tokens[0]?.start, tokens.at(-1)?.end);
  return {
    items: parts.map(({ token, serving }) => ({
      food: token.match.food,
      ...serving,
      weightG: getWeightG(serving),
      sourceText,
    })),
    unmatchedWords: listTypedWords(text, filterTokens(tokens, 'unknown')),
  };
}

/**
 * Reads the foods and amounts of an English description of a meal.
 *
 * @throws RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`.
 */
export function parseMealText(database: CatalogDatabase, text: string): ParsedMeal {
  if (text.length > MAX_MEAL_TEXT_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_MEAL_TEXT_LENGTH} characters, received ${text.length}`,
    );
  }
  const lexicon = getLexicon(database);
  const clauses = readClauses(lexicon, text);
  const results = Array.from(assembleMeal(lexicon, clauses), ([clause, parts]) =>
    describeClause(text, clause, parts),
  );
  return {
    items: results.flatMap((result) => result.items),
    unmatchedWords: results.flatMap((result) => result.unmatchedWords),
  };
}
