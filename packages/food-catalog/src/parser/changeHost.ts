import { PROTEINS } from './categoryGroups';
import { resolveOwnServing } from './impliedServings';
import { type FoodMatch, hasCategory, type Lexicon } from './lexicon';
import type { Mention } from './mention';
import {
  findIngredient,
  findReplaceableIngredient,
  isNamedIngredient,
  reduceToBase,
  removeIngredient,
  replaceIngredient,
} from './recipes';
import { getWeightG } from './serving';
import type { FoodToken } from './tokens';

/** "No bun". A food that the recipe does not list changes nothing. */
export function excludeFood(lexicon: Lexicon, host: FoodMatch, token: FoodToken): FoodMatch {
  const isGeneralName = hasCategory(token.match, ['bread', 'cheese', 'milk']);
  const ingredient =
    findIngredient(host, token) ??
    (isGeneralName ? findReplaceableIngredient(lexicon, host, token.match) : undefined);
  return ingredient ? removeIngredient(lexicon, host, ingredient) : host;
}

/**
 * Returns `host` with the food in its recipe, where the food is an ingredient ("burrito with
 * rice") or replaces one ("latte with oat milk"). Returns `undefined` for a separate food.
 */
export function absorbFood(
  lexicon: Lexicon,
  host: FoodMatch,
  token: FoodToken,
): FoodMatch | undefined {
  if (findIngredient(host, token)) return host;
  const ingredient = findReplaceableIngredient(lexicon, host, token.match);
  const isReplacement =
    hasCategory(token.match, ['milk']) ||
    (hasCategory(token.match, ['bread']) && hasCategory(host, ['sandwich'])) ||
    (hasCategory(token.match, PROTEINS) && hasCategory(host, ['dish', 'soup']));
  if (!ingredient || !isReplacement) return undefined;
  if (hasCategory(token.match, PROTEINS) && isNamedIngredient(host, ingredient)) return undefined;
  return replaceIngredient(lexicon, host, ingredient, { name: token.match.food.name });
}

/** "Porridge with 50 g of oats". Returns `undefined` when the food is not an ingredient. */
export function setIngredientAmount(
  lexicon: Lexicon,
  host: Mention,
  included: Mention,
): FoodMatch | undefined {
  const dish = host.token.match;
  const ingredient = findIngredient(dish, included.token);
  if (!ingredient) return undefined;
  const share = getWeightG(resolveOwnServing(included)) / getWeightG(resolveOwnServing(host));
  return replaceIngredient(lexicon, dish, ingredient, { share });
}

/** "A sandwich with turkey" lists its own fillings, so the usual ones are left out. */
export function clearDefaultFillings(
  lexicon: Lexicon,
  host: FoodMatch,
  token: FoodToken,
): FoodMatch {
  const isMainFilling =
    hasCategory(host, ['coldDrink']) || hasCategory(token.match, [...PROTEINS, 'cheese', 'egg']);
  return (isMainFilling ? reduceToBase(lexicon, host) : undefined) ?? host;
}
