import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { computeFoodNutrients } from '../catalogFood';
import { parseMealText } from './parseMealText';

const { database } = await buildTemporaryCatalog();

function parseNames(text: string): string[] {
  return parseMealText(database, text).items.map((item) => item.food.name);
}

function parseWeightsG(text: string): number[] {
  return parseMealText(database, text).items.map((item) => Math.round(item.weightG));
}

function parseKcal(text: string): number {
  const { items } = parseMealText(database, text);
  return Math.round(sumBy(items, (item) => computeFoodNutrients(item.food, item.weightG).kcal));
}

test('returns each food with its quantity, portion and source text', () => {
  expect(parseMealText(database, 'Two eggs and toast')).toMatchObject({
    items: [
      { food: { name: 'Egg' }, quantity: 2, portion: { label: '1 large' }, sourceText: 'Two eggs' },
      { food: { name: 'Toast' }, quantity: 1, portion: { label: '1 slice' }, sourceText: 'toast' },
    ],
    unmatchedWords: [],
  });
});

describe('amounts', () => {
  test.each([
    ['half a banana', 59],
    ['1½ bananas', 177],
    ['1 1/2 bananas', 177],
    ['one and a half bananas', 177],
    ['a banana and a half', 177],
    ['a third of a pizza', 200],
    ['two thirds of a pizza', 400],
    ['half a dozen eggs', 300],
    ['a couple of eggs', 100],
    ['2-3 eggs', 125],
    ['twenty five almonds', 30],
    ['one hundred and fifty grams of rice', 150],
  ])('reads the number in "%s"', (text, expectedWeightG) => {
    expect(parseWeightsG(text)).toEqual([expectedWeightG]);
  });

  test.each([
    ['150g rice', 150],
    ['0,5 kg potatoes', 500],
    ['1,000 ml water', 1000],
    ['8 oz. steak', 227],
    ['1 lb 4 oz steak', 567],
    ['2 cups of rice', 316],
    ['1 tsp olive oil', 5],
    ['3 rashers of bacon', 33],
    ['a handful of almonds', 28],
  ])('converts the unit in "%s"', (text, expectedWeightG) => {
    expect(parseWeightsG(text)).toEqual([expectedWeightG]);
  });

  test.each(['egg x2', '2x egg', 'eggs, 2', 'egg (100 g)'])('reads "%s" as two eggs', (text) => {
    expect(parseWeightsG(text)).toEqual([100]);
  });

  test.each(['2 x 150 g steak', 'two 150g steaks', '2 steaks, 150 g each'])(
    'multiplies the weight in "%s"',
    (text) => {
      expect(parseWeightsG(text)).toEqual([300]);
    },
  );

  test('takes a weight after a count as the total', () => {
    expect(parseWeightsG('2 slices of bread (80 g)')).toEqual([80]);
  });

  test('uses the portion of a stated size', () => {
    expect(parseWeightsG('a small apple and a large apple')).toEqual([149, 223]);
  });

  test('starts a new food at "and half a"', () => {
    expect(parseWeightsG('2 eggs and half a banana')).toEqual([100, 59]);
  });

  test.each(['200g chicken 150g rice', 'chicken 200g rice 150g'])(
    'splits "%s" without commas',
    (text) => {
      expect(parseWeightsG(text)).toEqual([200, 150]);
    },
  );

  test('takes milk in coffee as a splash', () => {
    expect(parseWeightsG('coffee with milk')).toEqual([240, 30]);
  });

  test('takes a little milk in coffee as half a splash', () => {
    expect(parseWeightsG('coffee with a little milk')).toEqual([240, 15]);
  });

  test('counts one portion of butter for each slice', () => {
    expect(parseWeightsG('2 slices of toast with butter')).toEqual([54, 14]);
  });
});

describe('names', () => {
  test('reads British names', () => {
    expect(parseNames('courgette, prawns and crisps')).toEqual([
      'Zucchini',
      'Shrimp',
      'Potato chips',
    ]);
  });

  test('corrects small typos', () => {
    expect(parseNames('chiken with brocoli')).toEqual(['Chicken', 'Broccoli']);
  });

  test.each([
    ['mac & cheese', 'Macaroni and cheese'],
    ['fish and chips', 'Fish and chips'],
    ['half and half', 'Half and half'],
    ['spaghetti with meatballs', 'Spaghetti and meatballs'],
    ['feta cheese', 'Feta'],
    ['lemon cake', 'Cake'],
    ['roast chicken thigh', 'Chicken thigh'],
  ])('reads "%s" as one food', (text, expectedName) => {
    expect(parseNames(text)).toEqual([expectedName]);
  });

  test('reads a variety that follows the food', () => {
    expect(parseNames('milk (whole) and rice, brown')).toEqual(['Whole milk', 'Brown rice']);
  });

  test('falls back to a generic USDA food', () => {
    expect(parseNames('100 g kohlrabi')).toEqual(['Kohlrabi, raw']);
  });

  test('supplies the bread that "on white" implies', () => {
    expect(parseNames('tuna on white')).toEqual(['Tuna', 'White bread']);
  });
});

describe('preparation', () => {
  test('takes rice as cooked', () => {
    expect(parseKcal('100 g rice')).toBe(130);
  });

  test.each(['100 g dry basmati', 'rice (uncooked), 100 g'])('takes "%s" as dry', (text) => {
    expect(parseKcal(text)).toBe(365);
  });

  test('adds oil to a fried vegetable', () => {
    expect(parseKcal('100 g fried mushrooms')).toBe(65);
  });
});

describe('dishes', () => {
  test('removes an excluded ingredient', () => {
    expect(parseKcal('cheeseburger, no bun')).toBe(326);
  });

  test('adds no excluded food', () => {
    expect(parseNames('coffee without milk or sugar')).toEqual(['Coffee']);
  });

  test('ends an exclusion at the next dish', () => {
    expect(parseNames('a Big Mac with no cheese and fries')).toEqual(['Big Mac', 'French fries']);
  });

  test('does not count an ingredient twice', () => {
    expect(parseNames('chicken burrito with rice and cheese')).toEqual(['Chicken burrito']);
  });

  test('adds an extra helping of an ingredient', () => {
    expect(parseNames('burrito with extra cheese')).toEqual(['Burrito', 'Cheddar cheese']);
  });

  test('uses the stated amount of an ingredient', () => {
    expect(parseKcal('porridge made with 100 g of oats')).toBe(379);
  });

  test.each([
    ['latte with oat milk', 'Latte with oat milk'],
    ['soy flat white', 'Flat white with soy milk'],
    ['lamb biryani', 'Biryani with lamb'],
  ])('replaces an ingredient in "%s"', (text, expectedName) => {
    expect(parseNames(text)).toEqual([expectedName]);
  });

  test('builds a sandwich from its fillings', () => {
    expect(parseNames('salami and brie sandwich')).toEqual(['Sandwich bread', 'Salami', 'Brie']);
  });

  test('counts the eggs of a "4 egg omelette"', () => {
    expect(parseWeightsG('4 egg omelette')).toEqual([206]);
  });
});
