import { round } from 'es-toolkit';
import pluralize from 'pluralize';

import type { CatalogFood, FoodPortion } from '../catalogFood';
import { FOOD_UNITS, type FoodUnit } from './words/units';

const PORTION_LABEL = /^([\d.]+) (fl oz|[a-z]+)/;
const DENSITY_UNIT_NAMES = ['cup', 'fl oz', 'tbsp', 'tsp'];
const WATER_DENSITY_G_PER_ML = 1;

interface UnitPortion {
  /** The name of a unit, a size or the food itself: "cup", "large", "almond". */
  unitName: string;
  unit: FoodUnit | undefined;
  /** Exactly one of the unit. */
  portion: FoodPortion;
}

function listUnitPortions(food: CatalogFood): UnitPortion[] {
  return food.portions.flatMap((portion) => {
    const [, amount, word] = PORTION_LABEL.exec(portion.label) ?? [];
    if (word === undefined) return [];
    const singular = pluralize.singular(word);
    const unit = FOOD_UNITS.find(
      ({ name, aliases }) => name === singular || aliases?.includes(singular),
    );
    const unitName = unit?.name ?? singular;
    if (amount === '1') return [{ unitName, unit, portion }];
    const weightG = round(portion.weightG / Number(amount), 2);
    return [{ unitName, unit, portion: { label: `1 ${unitName}`, weightG } }];
  });
}

/** Returns one of the named unit or size, where the food defines it. */
export function findPortion(food: CatalogFood, name: string): FoodPortion | undefined {
  return listUnitPortions(food).find(({ unitName }) => unitName === name)?.portion;
}

/** Returns what a bare number counts: one almond of "10 almonds", one slice of "2 toast". */
export function findPiecePortion(food: CatalogFood): FoodPortion | undefined {
  const unitPortions = listUnitPortions(food);
  const [defaultPortion] = unitPortions;
  const piece =
    unitPortions.find(({ unit, unitName }) => !unit && unitName !== 'whole') ??
    (defaultPortion?.unit?.isPiece ? defaultPortion : undefined) ??
    unitPortions.find(({ unitName }) => unitName === 'piece');
  return piece?.portion;
}

export function estimateDensityGPerMl(food: CatalogFood): number {
  for (const { unit, portion } of listUnitPortions(food)) {
    if (unit?.volumeMl && DENSITY_UNIT_NAMES.includes(unit.name))
      return portion.weightG / unit.volumeMl;
  }
  return WATER_DENSITY_G_PER_ML;
}
