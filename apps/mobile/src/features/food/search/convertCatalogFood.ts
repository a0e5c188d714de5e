import {
  createPortionedFood,
  type Portion,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import {
  type CatalogFood,
  computeFoodNutrients,
  type FoodPortion,
} from '@workout-meal-log/food-catalog';

const GRAMS_LABEL_PATTERN = /^[\d.]+ g$/;

/** A label that only repeats the weight is dropped, so the food is measured in grams. */
export function convertCatalogPortion({ label, weightG }: FoodPortion): Portion {
  return { label: GRAMS_LABEL_PATTERN.test(label) ? null : label, weightG };
}

function describeCatalogFood({ name, brand }: CatalogFood): string {
  if (brand === null || name.toLowerCase().includes(brand.toLowerCase())) return name;
  return `${name} (${brand})`;
}

/** Returns one `portion` of `food`. */
export function convertCatalogFood(food: CatalogFood, portion = food.portions[0]): PortionedFood {
  const { label, weightG } = convertCatalogPortion(portion);
  return createPortionedFood({
    ...computeFoodNutrients(food, weightG),
    description: describeCatalogFood(food),
    source: 'search',
    portionLabel: label,
    portionWeightG: weightG,
    catalogFoodId: food.id,
    barcode: food.barcode,
  });
}
