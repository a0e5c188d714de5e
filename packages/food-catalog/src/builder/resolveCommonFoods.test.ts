import { countBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { computeFoodNutrients } from '../catalogFood';
import { toPhrase } from '../terms';
import { resolveCommonFoods } from './resolveCommonFoods';
import type { SourceFood } from './sourceFood';
import { readStandardReference } from './standardReference';

const commonFoods = resolveCommonFoods(readStandardReference());

function findNames(predicate: (food: SourceFood) => boolean): string[] {
  return commonFoods.filter(predicate).map((food) => food.name);
}

test('has at least 1,000 foods', () => {
  expect(commonFoods.length).toBeGreaterThanOrEqual(1000);
});

test('gives no name or alias to two foods', () => {
  const phrases = commonFoods.flatMap(({ name, common }) =>
    uniq([name, ...(common?.aliases ?? [])].map(toPhrase)),
  );
  const countByPhrase = countBy(phrases, (phrase) => phrase);

  expect(phrases.filter((phrase) => countByPhrase[phrase] !== 1)).toEqual([]);
});

test('starts each portion label with an amount', () => {
  expect(findNames((food) => food.portions.some(({ label }) => !/^\d+ [a-z]/.test(label)))).toEqual(
    [],
  );
});

test('keeps each default portion below 1,200 kcal', () => {
  const names = findNames(
    (food) => computeFoodNutrients(food, food.portions[0]?.weightG ?? Infinity).kcal >= 1200,
  );

  expect(names).toEqual([]);
});

test('uses one of its own ingredients as the base of a dish', () => {
  const names = findNames(({ common }) => {
    const baseName = common?.traits.baseName;
    return (
      baseName !== undefined && !common?.traits.ingredients.some(({ name }) => name === baseName)
    );
  });

  expect(names).toEqual([]);
});

test('computes a recipe from the USDA values of its ingredients', () => {
  const gin = commonFoods.find((food) => food.name === 'Gin and tonic');

  // 42 g of gin at 231 kcal and 160 g of tonic at 34 kcal per 100 g.
  expect(gin?.nutrientsPer100G.kcal).toBeCloseTo(74.96, 2);
});
