import type { CatalogFood } from '@workout-meal-log/food-catalog';
import { expect, test } from 'vitest';

import { convertCatalogFood } from './convertCatalogFood';

const muesli: CatalogFood = {
  id: 'test:muesli',
  kind: 'branded',
  name: 'Muesli',
  brand: 'Hill Farm',
  barcode: null,
  nutrientsPer100G: { kcal: 380, proteinG: 12, carbsG: 65, fatG: 8 },
  portions: [{ label: '1 serving', weightG: 45 }],
  hasSuspectLabel: false,
};

test('scales values per 100 g to the weight of one serving', () => {
  const { kcal, proteinG } = convertCatalogFood(muesli);

  expect(kcal).toBeCloseTo(171);
  expect(proteinG).toBeCloseTo(5.4);
});

test('appends the brand to the description', () => {
  expect(convertCatalogFood(muesli).description).toBe('Muesli (Hill Farm)');
});
