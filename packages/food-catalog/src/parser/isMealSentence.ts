import type { CatalogDatabase } from '../schema';
import { searchFoods } from '../search/searchFoods';
import { getLexicon } from './lexicon';
import { MAX_MEAL_TEXT_LENGTH } from './parsedMeal';
import { tokenizeText } from './tokenizeText';
import { filterTokens, hasToken, isAmountToken, type Token } from './tokens';

/** A unit after the food may be part of a product's name, or a word that is still being typed. */
function statesAmount(tokens: Token[]): boolean {
  const firstFoodIndex = tokens.findIndex(({ kind }) => kind === 'food');
  if (firstFoodIndex === -1) return false;
  const hasMeasure = hasToken(tokens, 'number') && hasToken(tokens, 'unit', 'times');
  return hasMeasure || tokens.slice(0, firstFoodIndex).some(isAmountToken);
}

/** Tells a description of a meal ("2 eggs", "tea and toast") from a search ("mac and cheese"). */
export function isMealSentence(database: CatalogDatabase, text: string): boolean {
  const tokens = tokenizeText(getLexicon(database), text.slice(0, MAX_MEAL_TEXT_LENGTH));
  if (tokens.length < 2) return false;
  const hasSeveralFoods = filterTokens(tokens, 'food').length > 1;
  if (statesAmount(tokens) || (hasSeveralFoods && hasToken(tokens, 'connector'))) return true;
  return (
    hasToken(tokens, 'food', 'number', 'connector') && searchFoods(database, text, 1).length === 0
  );
}
