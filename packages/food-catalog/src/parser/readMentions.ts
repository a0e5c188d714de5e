import { type Amount, readAmount } from './amount';
import { FLAVORS, HOST_FOODS, PROTEINS } from './categoryGroups';
import { dropClassNouns } from './classNouns';
import { hasCategory, type Lexicon } from './lexicon';
import type { Mention } from './mention';
import {
  findIngredient,
  findReplaceableIngredient,
  isNamedIngredient,
  reduceToBase,
  replaceIngredient,
} from './recipes';
import { getWeightG, resolveServing } from './serving';
import { filterTokens, type FoodToken, type Token } from './tokens';

// A lighter default portion marks a seasoning, like the garlic of "200 g garlic prawns".
const MIN_MAIN_FOOD_G = 45;

function isSubstantial({ match }: FoodToken): boolean {
  return match.food.portions[0].weightG >= MIN_MAIN_FOOD_G;
}

/** The "soy" of a "soy flat white" is soy milk. */
function readAsMilk(lexicon: Lexicon, token: FoodToken): FoodToken {
  return { ...token, match: lexicon.findByPhrase(`${token.phrase} milk`) ?? token.match };
}

function isFlavorOf(head: FoodToken, modifier: FoodToken): boolean {
  const takesAnyFlavor = hasCategory(head.match, ['condiment', 'dish', 'meat', 'soup']);
  return (
    head.match.traits?.hasFlavors === true &&
    (takesAnyFlavor || hasCategory(modifier.match, FLAVORS))
  );
}

/** In "3 egg omelette" the number counts eggs, not omelettes. */
function countsEggs(head: FoodToken, modifier: FoodToken, { count = 1, unit }: Amount): boolean {
  return hasCategory(modifier.match, ['egg']) && !head.isPlural && count > 1 && !unit;
}

/** A modifier names one of the dish's ingredients, replaces a similar one, or is a filling. */
function applyModifier(lexicon: Lexicon, mention: Mention, modifier: FoodToken): Mention {
  const { token, amount, fillings } = mention;
  const dish = token.match;
  const { name } = modifier.match.food;
  const ingredient = findReplaceableIngredient(lexicon, dish, modifier.match);
  if (ingredient && countsEggs(token, modifier, amount)) {
    const share =
      getWeightG(resolveServing(modifier.match, amount)) / dish.food.portions[0].weightG;
    const match = replaceIngredient(lexicon, dish, ingredient, { name, share });
    return { token: { ...token, match }, amount: { count: 1 }, fillings };
  }
  if (findIngredient(dish, modifier)) return mention;
  // The chicken of a "steak and chicken burrito" was asked for, and bacon only tops a burger.
  const isGarnish = hasCategory(modifier.match, PROTEINS) && !isSubstantial(modifier);
  if (!ingredient || isNamedIngredient(dish, ingredient) || isGarnish) {
    return { ...mention, fillings: [...fillings, modifier] };
  }
  const match = replaceIngredient(lexicon, dish, ingredient, { name });
  return { ...mention, token: { ...token, match } };
}

/** Reads foods that are merely next to each other. The amount belongs to the main one. */
function readFoodList(tokens: Token[], foodTokens: FoodToken[]): Mention[] {
  const mainToken =
    foodTokens.find((token) => isSubstantial(token) && !hasCategory(token.match, FLAVORS)) ??
    foodTokens.at(-1);
  return foodTokens.map((token) => ({
    token,
    amount: token === mainToken ? readAmount(tokens, token) : {},
    fillings: [],
  }));
}

/** Reads the foods of one clause. The last is the head, and those before it modify it. */
export function readMentions(lexicon: Lexicon, tokens: Token[]): Mention[] {
  const foodTokens = dropClassNouns(filterTokens(tokens, 'food'));
  const head = foodTokens.at(-1);
  if (!head) return [];
  const isHotDrink = hasCategory(head.match, ['hotDrink']);
  const modifiers = foodTokens
    .slice(0, -1)
    .map((token) => (isHotDrink ? readAsMilk(lexicon, token) : token));
  const amount = readAmount(tokens, head);

  const base = modifiers.length > 0 ? reduceToBase(lexicon, head.match) : undefined;
  if (base) return [{ token: { ...head, match: base }, amount, fillings: modifiers }];

  const mention: Mention = { token: head, amount, fillings: [] };
  if (modifiers.every((modifier) => isFlavorOf(head, modifier))) return [mention];
  const isMixedDrink =
    isHotDrink && modifiers.every(({ match }) => hasCategory(match, ['milk', 'condiment']));
  if (!isMixedDrink && !hasCategory(head.match, HOST_FOODS))
    return readFoodList(tokens, foodTokens);
  return [
    modifiers.reduce((result, modifier) => applyModifier(lexicon, result, modifier), mention),
  ];
}
