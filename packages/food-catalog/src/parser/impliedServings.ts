import { round } from 'es-toolkit';

import type { FoodPortion } from '../catalogFood';
import type { FoodCategory } from '../foodTraits';
import { isStated } from './amount';
import { FILLINGS, HOST_FOODS } from './categoryGroups';
import { type FoodMatch, hasCategory } from './lexicon';
import type { MealPart, Mention } from './mention';
import { findPortion } from './portions';
import { getWeightG, resolveServing, type Serving } from './serving';
import type { FoodToken } from './tokens';
import type { FoodSize } from './words/sizes';

const IMPLIED_PLURAL_COUNT = 2;
const MAX_IMPLIED_PLURAL_PIECE_G = 165;
const SINGLE_PIECE_LABEL = /^1 (?!bag|bowl|cup|handful|pack|pinch|scoop|serving|tbsp|tsp)/;

/** The most of a food that goes in or on one portion of another. */
const MAX_FILLING_G: Partial<Record<FoodCategory, number>> = {
  dish: 130,
  fruit: 75,
  legume: 90,
  meat: 90,
  plantProtein: 90,
  salad: 100,
  seafood: 90,
  vegetable: 40,
};

/** Milk in these is a splash. */
const SPLASH_HOSTS: FoodCategory[] = ['egg', 'hotDrink', 'omelette', 'starch'];
const SPREADS: FoodCategory[] = ['cheese', 'condiment'];

/** "Eggs" means more than one egg, but "grapes" and "tomatoes" mean one portion. */
function impliesSeveral({ match, isPlural }: FoodToken): boolean {
  const [{ label, weightG }] = match.food.portions;
  const isSmallPiece = SINGLE_PIECE_LABEL.test(label) && weightG <= MAX_IMPLIED_PLURAL_PIECE_G;
  return (
    isPlural && isSmallPiece && !match.food.name.endsWith('s') && !hasCategory(match, ['vegetable'])
  );
}

/** Returns the serving of a food that is eaten by itself. */
export function resolveOwnServing({ token, amount }: Mention): Serving {
  const isSeveral = !isStated(amount) && impliesSeveral(token);
  return resolveServing(token.match, isSeveral ? { count: IMPLIED_PLURAL_COUNT } : amount);
}

function getFillingPortion(host: FoodMatch, { food, traits }: FoodMatch): FoodPortion {
  const splash = hasCategory(host, SPLASH_HOSTS) ? findPortion(food, 'splash') : undefined;
  const portion = splash ?? food.portions[0];
  const maxWeightG =
    traits && hasCategory(host, HOST_FOODS) ? MAX_FILLING_G[traits.category] : undefined;
  if (maxWeightG === undefined || portion.weightG <= maxWeightG) return portion;
  return { label: `${maxWeightG} g`, weightG: maxWeightG };
}

/** Returns the serving of a food that is in or on every portion of `host`. */
export function resolveFillingServing(
  host: MealPart,
  filling: FoodMatch,
  size?: FoodSize,
): Serving {
  const { match } = host.token;
  const hostPortionCount = getWeightG(host.serving) / match.food.portions[0].weightG;
  return {
    quantity: round(hostPortionCount * (size?.factor ?? 1), 2),
    portion: getFillingPortion(match, filling),
  };
}

/** Tells "toast with butter" and "pizza with ham" from a side dish, as in "steak with chips". */
export function isToppingOf(host: FoodMatch, { match, isPlural }: FoodToken): boolean {
  if (hasCategory(host, ['hotDrink'])) return hasCategory(match, ['condiment', 'milk']);
  if (hasCategory(match, ['milk'])) return hasCategory(host, SPLASH_HOSTS);
  if (hasCategory(host, ['bread']))
    return hasCategory(match, SPREADS) || (!isPlural && hasCategory(match, ['vegetable']));
  return (
    hasCategory(host, ['omelette', 'pizza', 'salad', 'sandwich']) && hasCategory(match, FILLINGS)
  );
}
