import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { assert, expect, test } from 'vitest';

import { computeFoodNutrients } from '../../catalogFood';
import { findFoodByBarcode, readFood } from '../../readFood';
import { searchFoods } from '../../search/searchFoods';
import { findReleaseError } from '../catalogFile';

const DEFAULT_PRODUCT = {
  name: 'CRUNCHY MUESLI',
  modifiedDate: '2024-01-01',
  amountByNutrientId: { 1008: 380, 1003: 12, 1005: 65, 1004: 8, 1093: 400 },
};

const PRODUCTS = [
  { gtin: '012345678905' },
  { gtin: '4006381333931' },
  { gtin: '036000291452', name: 'NEWEST RECIPE', modifiedDate: '2025-01-01' },
  { gtin: '00036000291452', name: 'OLDER RECIPE' },
  {
    gtin: '36000291452',
    name: 'INCOMPLETE RECIPE',
    modifiedDate: '2026-01-01',
    amountByNutrientId: { 1008: 100 },
  },
  { gtin: '07000000001', name: 'NO CHECK DIGIT' },
  { gtin: '04252614', name: 'SHORT CODE' },
  { gtin: '111111111117', modifiedDate: '' },
  { gtin: '222222222224', amountByNutrientId: { 1008: 380, 1003: 12, 1005: 65 } },
  { gtin: '333333333331', amountByNutrientId: { 1008: 950, 1003: 0, 1005: 0, 1004: 100 } },
  { gtin: '444444444448', amountByNutrientId: { 1008: 500, 1003: 50, 1005: 50, 1004: 10 } },
  { gtin: '555555555555', amountByNutrientId: { 1008: 117, 1003: 12, 1005: 74, 1004: 7 } },
].map((product, index) => ({ ...DEFAULT_PRODUCT, ...product, fdcId: index + 1 }));

function formatCsv(rows: (string | number)[][]): string {
  return rows.map((row) => row.map((value) => `"${value}"`).join(',')).join('\n');
}

const { database, filePath } = await buildTemporaryCatalog({
  'food.csv': formatCsv([
    ['fdc_id', 'data_type', 'description'],
    ...PRODUCTS.map(({ fdcId, name }) => [fdcId, 'branded_food', name]),
    [100, 'survey_fndds_food', 'Muesli, crunchy, NFS'],
    [101, 'sub_sample_food', 'Laboratory specimen'],
  ]),
  'branded_food.csv': formatCsv([
    [
      'fdc_id',
      'gtin_upc',
      'modified_date',
      'brand_owner',
      'brand_name',
      'serving_size',
      'serving_size_unit',
      'household_serving_fulltext',
    ],
    ...PRODUCTS.map(({ fdcId, gtin, modifiedDate }) => [
      fdcId,
      gtin,
      modifiedDate,
      'Acme Inc.',
      'ACME',
      45,
      'GRM',
      '1.5 ONZ',
    ]),
  ]),
  'food_nutrient.csv': formatCsv([
    ['fdc_id', 'nutrient_id', 'amount'],
    ...PRODUCTS.flatMap(({ fdcId, amountByNutrientId }) =>
      Object.entries(amountByNutrientId).map(([id, amount]) => [fdcId, id, String(amount)]),
    ),
    ...[100, 101].flatMap((fdcId) => [
      [fdcId, 208, 350],
      [fdcId, 203, 10],
      [fdcId, 205, 66],
      [fdcId, 204, 5],
    ]),
  ]),
  'food_portion.csv': formatCsv([
    ['fdc_id', 'portion_description', 'gram_weight'],
    [100, '1 cup, NFS', 85],
    [100, 'Quantity not specified', 60],
  ]),
  'survey_fndds_food.csv': formatCsv([
    ['fdc_id', 'food_code'],
    [100, 57308190],
  ]),
});

test('finds a product by its barcode, with readable text', () => {
  expect(findFoodByBarcode(database, '00012345678905')).toEqual({
    id: 'gtin:00012345678905',
    kind: 'branded',
    name: 'Crunchy Muesli',
    brand: 'Acme',
    barcode: '00012345678905',
    nutrientsPer100G: { kcal: 380, proteinG: 12, carbsG: 65, fatG: 8 },
    portions: [{ label: '1.5 oz', weightG: 45 }],
    hasSuspectLabel: false,
  });
});

test('scales values per 100 g to one serving', () => {
  const food = readFood(database, 'gtin:00012345678905');
  assert(food);

  expect(computeFoodNutrients(food, food.portions[0].weightG)).toMatchObject({
    kcal: 171,
    proteinG: 5.4,
  });
});

test('keeps the newest valid version of a barcode', () => {
  expect(findFoodByBarcode(database, '00036000291452')?.name).toBe('Newest Recipe');
});

test('appends a missing check digit', () => {
  expect(findFoodByBarcode(database, '00070000000010')?.name).toBe('No Check Digit');
});

test('indexes a UPC-E code under its expanded GTIN', () => {
  expect(findFoodByBarcode(database, '00042100005264')?.name).toBe('Short Code');
});

test.each([
  ['no modified date', '00111111111117'],
  ['a missing macro', '00222222222224'],
  ['more than 902 kcal', '00333333333331'],
  ['more than 105 g of macros', '00444444444448'],
])('skips a product with %s', (_, gtin14) => {
  expect(findFoodByBarcode(database, gtin14)).toBeNull();
});

test('flags a label whose energy disagrees with its macros', () => {
  expect(findFoodByBarcode(database, '00555555555555')?.hasSuspectLabel).toBe(true);
});

test('reads nutrients that are listed by their number', () => {
  expect(readFood(database, 'fndds:57308190')?.nutrientsPer100G.kcal).toBe(350);
});

test('offers the unspecified quantity of a survey food as its default serving', () => {
  expect(readFood(database, 'fndds:57308190')?.portions).toEqual([
    { label: '1 serving', weightG: 60 },
    { label: '1 cup', weightG: 85 },
  ]);
});

test('skips foods of other data types', () => {
  expect(searchFoods(database, 'laboratory specimen', 5)).toEqual([]);
});

test('lists a survey food before the products', () => {
  expect(searchFoods(database, 'crunchy muesli', 2).map((food) => food.kind)).toEqual([
    'generic',
    'branded',
  ]);
});

test('lists the pack sizes of a product once', () => {
  const products = searchFoods(database, 'acme muesli', 5);

  expect(products.map((food) => food.nutrientsPer100G.kcal)).toEqual([380, 117]);
});

test('allows a catalog with barcodes to be released', () => {
  expect(findReleaseError(filePath)).toBeNull();
});
