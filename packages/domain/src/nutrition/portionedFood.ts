import { MAX_NAME_LENGTH } from '../fields';
import type { FoodEntry, FoodItem } from './foodEntry';
import { type Nutrients, pickNutrients, scaleNutrients, sumNutrients } from './nutrients';
import { createTotalLabel } from './portionLabel';
import type { SavedFood } from './savedFood';

/** An amount of a food: a `FoodEntry` without its id, time and meal. */
export type PortionedFood = Omit<FoodEntry, 'id' | 'date' | 'eatenAt' | 'meal'>;

type RequiredFoodFields = Nutrients & Pick<PortionedFood, 'description' | 'source'>;

/** Fills in the optional fields, and drops every field that is not part of a `PortionedFood`. */
export function createPortionedFood(
  fields: RequiredFoodFields & Partial<PortionedFood>,
): PortionedFood {
  return {
    description: fields.description,
    source: fields.source,
    portionFactor: fields.portionFactor ?? 1,
    portionLabel: fields.portionLabel ?? null,
    portionWeightG: fields.portionWeightG ?? null,
    items: fields.items ?? [],
    catalogFoodId: fields.catalogFoodId ?? null,
    barcode: fields.barcode ?? null,
    ...pickNutrients(fields),
  };
}

/** Equal for two amounts of the same food. */
export function getFoodKey(food: PortionedFood): string {
  return food.barcode ?? food.catalogFoodId ?? truncateToName(food.description).toLowerCase();
}

export function getTotalWeightG({ portionWeightG, portionFactor }: PortionedFood): number | null {
  return portionWeightG === null ? null : portionWeightG * portionFactor;
}

/** Shortens a description to the length of a name, without splitting a surrogate pair. */
export function truncateToName(description: string): string {
  return description.slice(0, MAX_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

/** `Egg + Toast` */
export function joinFoodNames(foods: PortionedFood[]): string {
  return truncateToName(foods.map(({ description }) => description).join(' + '));
}

function convertFoodToItem(food: PortionedFood): FoodItem {
  const portionLabel = createTotalLabel(food);
  return {
    ...pickNutrients(food),
    name: truncateToName(food.description),
    portionLabel: portionLabel && truncateToName(portionLabel),
    weightG: getTotalWeightG(food),
  };
}

export function convertItemToFood({ name, weightG, ...item }: FoodItem): PortionedFood {
  const portionWeightG = weightG === 0 ? null : weightG;
  return createPortionedFood({ ...item, description: name, portionWeightG, source: 'manual' });
}

/** Returns one food whose items are `foods`. */
export function combineFoods(
  foods: PortionedFood[],
  fields: Pick<PortionedFood, 'description' | 'source'>,
): PortionedFood {
  const items = foods.map(convertFoodToItem);
  return createPortionedFood({ ...fields, ...sumNutrients(items), items });
}

export function convertSavedFood(savedFood: SavedFood): PortionedFood {
  const source = savedFood.catalogFoodId === null ? 'manual' : 'search';
  return createPortionedFood({ description: savedFood.name, source, ...savedFood });
}

/** Saves one portion of `food`. For a food that is measured in grams, that is its current weight. */
export function createSavedFood(
  food: PortionedFood,
  { id, kind }: Pick<SavedFood, 'id' | 'kind'>,
): SavedFood {
  const isWeighed = food.portionLabel === null && food.portionWeightG !== null;
  return {
    ...scaleNutrients(food, isWeighed ? 1 : 1 / food.portionFactor),
    id,
    kind,
    name: truncateToName(food.description),
    portionLabel: food.portionLabel,
    portionWeightG: isWeighed ? getTotalWeightG(food) : food.portionWeightG,
    items: food.items,
    catalogFoodId: food.catalogFoodId,
    barcode: food.barcode,
  };
}
