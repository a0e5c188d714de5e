import { findFoodByBarcode } from '@workout-meal-log/food-catalog';

import type { FoodLookup, FoodServices } from '../../services/FoodServices';

export function createCatalogFoodLookup(
  openFoodCatalog: FoodServices['openFoodCatalog'],
): FoodLookup {
  return { findFood: async (barcode) => findFoodByBarcode(await openFoodCatalog(), barcode) };
}
