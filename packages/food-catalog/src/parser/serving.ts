import { round } from 'es-toolkit';

import type { CatalogFood, FoodPortion } from '../catalogFood';
import type { Amount } from './amount';
import { LIQUIDS } from './categoryGroups';
import { type FoodMatch, hasCategory } from './lexicon';
import { estimateDensityGPerMl, findPiecePortion, findPortion } from './portions';
import { WHOLE_SIZE } from './words/sizes';
import type { FoodUnit } from './words/units';

// "Half the almonds" is half a portion, not half an almond.
const MIN_DIVISIBLE_PIECE_G = 15;

export interface Serving {
  quantity: number;
  portion: FoodPortion;
}

export function getWeightG({ quantity, portion }: Serving): number {
  return quantity * portion.weightG;
}

function convertUnitToG(match: FoodMatch, unit: FoodUnit): number | undefined {
  const liquidMl = hasCategory(match, LIQUIDS) ? unit.liquidMl : undefined;
  const volumeMl = liquidMl ?? unit.volumeMl;
  return volumeMl === undefined ? unit.weightG : volumeMl * estimateDensityGPerMl(match.food);
}

function convertToPortion(
  match: FoodMatch,
  value: number,
  unit: FoodUnit,
): FoodPortion | undefined {
  const unitWeightG = convertUnitToG(match, unit);
  if (unitWeightG === undefined) return undefined;
  return { label: `${round(value, 2)} ${unit.name}`, weightG: round(value * unitWeightG, 1) };
}

function resolveOneUnit(match: FoodMatch, unit: FoodUnit): Serving {
  const { food } = match;
  const portion =
    findPortion(food, unit.name) ??
    convertToPortion(match, 1, unit) ??
    (unit.isPiece ? (findPortion(food, 'piece') ?? findPiecePortion(food)) : undefined);
  if (portion) return { quantity: 1, portion };
  return { quantity: unit.portionFactor ?? 1, portion: food.portions[0] };
}

function findWholePortion(food: CatalogFood): FoodPortion | undefined {
  const portion = findPortion(food, WHOLE_SIZE.name) ?? findPiecePortion(food);
  return portion && portion.weightG >= MIN_DIVISIBLE_PIECE_G ? portion : undefined;
}

/** Returns the portion that an amount without a unit refers to. */
function getCountedPortion(match: FoodMatch, { count, size }: Amount): FoodPortion {
  const { food } = match;
  const [defaultPortion] = food.portions;
  if (hasCategory(match, LIQUIDS)) return defaultPortion;
  if (size === WHOLE_SIZE || (count ?? 1) < 1) return findWholePortion(food) ?? defaultPortion;
  return count === undefined ? defaultPortion : (findPiecePortion(food) ?? defaultPortion);
}

export function resolveServing(match: FoodMatch, amount: Amount): Serving {
  const { count = 1, unit, size, measure } = amount;
  const measuredPortion = measure && convertToPortion(match, measure.value, measure.unit);
  if (measuredPortion) return { quantity: count, portion: measuredPortion };

  const sizedCount = count * (size?.factor ?? 1);
  if (unit) {
    const { quantity, portion } = resolveOneUnit(match, unit);
    return { quantity: quantity * sizedCount, portion };
  }
  const sizedPortion = size && findPortion(match.food, size.name);
  if (sizedPortion) return { quantity: count, portion: sizedPortion };
  return { quantity: sizedCount, portion: getCountedPortion(match, amount) };
}
