import { type CatalogFood, normalizeBarcode } from '@workout-meal-log/food-catalog';
import type { FoodLookup } from '@workout-meal-log/mobile/src/services/FoodServices';

/** UPC-A codes. No catalog has a product for `unknown`. */
export const SAMPLE_BARCODES = {
  yogurt: '012345678905',
  suspectCereal: '012345000065',
  unknown: '400000000008',
};

const SAMPLE_FOODS: CatalogFood[] = [
  {
    id: 'sample:yogurt',
    kind: 'branded',
    name: 'Greek yogurt, plain',
    brand: null,
    barcode: normalizeBarcode(SAMPLE_BARCODES.yogurt),
    nutrientsPer100G: { kcal: 74, proteinG: 10, carbsG: 4, fatG: 2 },
    portions: [{ label: '100 g', weightG: 100 }],
    hasSuspectLabel: false,
  },
  {
    id: 'sample:cereal',
    kind: 'branded',
    name: 'Toasted oat cereal',
    brand: null,
    barcode: normalizeBarcode(SAMPLE_BARCODES.suspectCereal),
    nutrientsPer100G: { kcal: 120, proteinG: 12, carbsG: 74, fatG: 6 },
    portions: [{ label: '1 cup', weightG: 30 }],
    hasSuspectLabel: true,
  },
];

/** Answers the sample codes, and passes every other code to `catalogLookup`. */
export function createFakeFoodLookup(catalogLookup: FoodLookup): FoodLookup {
  return {
    findFood: async (barcode) =>
      SAMPLE_FOODS.find((food) => food.barcode === barcode) ?? catalogLookup.findFood(barcode),
  };
}
