import type { FoodCategory } from '../foodTraits';
import { PROTEINS } from './categoryGroups';
import { hasCategory } from './lexicon';
import type { FoodToken } from './tokens';

/** Terms that only repeat the class of the food before them: "feta cheese", "penne pasta". */
const CLASS_NOUNS = new Map<string, FoodCategory[]>([
  ['bean', ['legume']],
  ['beer', ['alcohol']],
  ['biscuit', ['sweet', 'cereal']],
  ['bread', ['bread']],
  ['cereal', ['cereal']],
  ['cheese', ['cheese', 'plantProtein']],
  ['cocktail', ['alcohol']],
  ['coffee', ['hotDrink']],
  ['curri', ['dish']],
  ['dip', ['condiment']],
  ['dressing', ['condiment']],
  ['fish', ['seafood']],
  ['noodle', ['starch', 'dish']],
  ['nut', ['nut']],
  ['pasta', ['starch', 'dish']],
  ['roll', ['bread']],
  ['sandwich', ['sandwich']],
  ['sauce', ['condiment']],
  ['soda', ['coldDrink']],
  ['soup', ['soup']],
  ['steak', PROTEINS],
  ['tea', ['hotDrink']],
  ['toast', ['bread']],
  ['wine', ['alcohol']],
]);

export function dropClassNouns(foodTokens: FoodToken[]): FoodToken[] {
  return foodTokens.filter((token, index) => {
    const previous = foodTokens[index - 1];
    return !previous || !hasCategory(previous.match, CLASS_NOUNS.get(token.phrase) ?? []);
  });
}
