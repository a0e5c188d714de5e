import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import { scaleNutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { intersection, isSubset, round, sumBy } from 'es-toolkit';

import type { FoodPortion } from '../catalogFood';
import type { FoodCategory, Ingredient } from '../foodTraits';
import { extractTerms } from '../terms';
import { PROTEINS } from './categoryGroups';
import { type FoodMatch, hasCategory, type Lexicon } from './lexicon';
import type { FoodToken } from './tokens';

/** The categories of ingredient that a food of each category can take the place of. */
const REPLACED_CATEGORIES: Partial<Record<FoodCategory, FoodCategory[]>> = {
  bread: ['bread'],
  cheese: ['cheese'],
  egg: ['egg'],
  legume: ['legume', ...PROTEINS],
  meat: PROTEINS,
  milk: ['milk'],
  plantProtein: PROTEINS,
  seafood: PROTEINS,
};

/** Returns `dish` made of other ingredients. Their shares refer to the original weight. */
export function changeRecipe(
  lexicon: Lexicon,
  dish: FoodMatch,
  name: string,
  newIngredients: Ingredient[],
): FoodMatch {
  const weightRatio = sumBy(newIngredients, ({ share }) => share);
  if (dish.traits === null || !(weightRatio > 0)) return dish;

  function scalePortion({ label, weightG }: FoodPortion): FoodPortion {
    return { label, weightG: round(weightG * weightRatio, 1) };
  }

  const ingredients = newIngredients.map((ingredient) => ({
    ...ingredient,
    share: ingredient.share / weightRatio,
  }));
  const nutrientsPer100G = sumNutrients(
    ingredients.map((ingredient) =>
      scaleNutrients(lexicon.getByName(ingredient.name).food.nutrientsPer100G, ingredient.share),
    ),
  );
  const [defaultPortion, ...otherPortions] = dish.food.portions;
  return {
    food: {
      ...dish.food,
      name: name.slice(0, MAX_NAME_LENGTH),
      nutrientsPer100G,
      portions: [scalePortion(defaultPortion), ...otherPortions.map(scalePortion)],
    },
    traits: { ...dish.traits, ingredients },
  };
}

function listIngredients(dish: FoodMatch): Ingredient[] {
  return dish.traits?.ingredients ?? [];
}

/** Finds the ingredient that `token` names, also by a part of its name: "cheese", "dressing". */
export function findIngredient(dish: FoodMatch, token: FoodToken): Ingredient | undefined {
  return listIngredients(dish).find(
    ({ name }) =>
      name === token.match.food.name || isSubset(extractTerms(name), token.phrase.split(' ')),
  );
}

/** Finds the ingredient that `substitute` would take the place of, such as a latte's milk. */
export function findReplaceableIngredient(
  lexicon: Lexicon,
  dish: FoodMatch,
  substitute: FoodMatch,
): Ingredient | undefined {
  const categories = substitute.traits && REPLACED_CATEGORIES[substitute.traits.category];
  if (!categories) return undefined;
  return listIngredients(dish).find(({ name }) => hasCategory(lexicon.getByName(name), categories));
}

export function removeIngredient(
  lexicon: Lexicon,
  dish: FoodMatch,
  ingredient: Ingredient,
): FoodMatch {
  const name = `${dish.food.name}, no ${ingredient.name.toLowerCase()}`;
  return changeRecipe(
    lexicon,
    dish,
    name,
    listIngredients(dish).filter((other) => other !== ingredient),
  );
}

function nameVariation(dish: FoodMatch, { name }: Ingredient): string {
  return listIngredients(dish).length === 1 ? name : `${dish.food.name} with ${name.toLowerCase()}`;
}

export function replaceIngredient(
  lexicon: Lexicon,
  dish: FoodMatch,
  ingredient: Ingredient,
  changes: Partial<Ingredient>,
): FoodMatch {
  const replacement = { ...ingredient, ...changes };
  const name =
    replacement.name === ingredient.name ? dish.food.name : nameVariation(dish, replacement);
  const ingredients = listIngredients(dish).map((other) =>
    other === ingredient ? replacement : other,
  );
  return changeRecipe(lexicon, dish, name, ingredients);
}

export function isNamedIngredient(dish: FoodMatch, ingredient: Ingredient): boolean {
  return intersection(extractTerms(dish.food.name), extractTerms(ingredient.name)).length > 0;
}

/** Returns what is left of `dish` without its usual fillings, in the portions of the dish. */
export function reduceToBase(lexicon: Lexicon, dish: FoodMatch): FoodMatch | undefined {
  const base = listIngredients(dish).find(({ name }) => name === dish.traits?.baseName);
  if (!base) return undefined;
  const { food, traits } = changeRecipe(lexicon, dish, base.name, [base]);
  return { food: { ...food, id: lexicon.getByName(base.name).food.id }, traits };
}
