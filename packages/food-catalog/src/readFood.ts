import { KCAL_PER_GRAM, type Nutrients } from '@workout-meal-log/domain/nutrition';
import { eq, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { padBarcode } from './barcode';
import { type CatalogFood, type FoodPortion, REFERENCE_WEIGHT_G } from './catalogFood';
import { type CatalogDatabase, type FoodRow, foods } from './schema';

const BRANDED_ID_PREFIX = 'gtin:';
const FALLBACK_PORTION: FoodPortion = { label: '100 g', weightG: REFERENCE_WEIGHT_G };
const ENERGY_TOLERANCE = { ratio: 0.25, kcal: 20 };

function hasEnergyMismatch({ kcal, proteinG, carbsG, fatG }: Nutrients): boolean {
  const macroKcal =
    proteinG * KCAL_PER_GRAM.protein + carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  const toleranceKcal = Math.max(ENERGY_TOLERANCE.kcal, ENERGY_TOLERANCE.ratio * kcal);
  return Math.abs(kcal - macroKcal) > toleranceKcal;
}

function getFoodKind({ barcode, traits }: FoodRow): CatalogFood['kind'] {
  if (barcode !== null) return 'branded';
  return traits === null ? 'generic' : 'common';
}

export function toCatalogFood(row: FoodRow): CatalogFood {
  const kind = getFoodKind(row);
  const barcode = row.barcode === null ? null : padBarcode(row.barcode);
  const nutrientsPer100G = pick(row, ['kcal', 'proteinG', 'carbsG', 'fatG']);
  const portions = row.portions.map(([label, weightG]) => ({ label, weightG }));
  const [defaultPortion = FALLBACK_PORTION, ...otherPortions] = portions;
  return {
    id: row.id ?? `${BRANDED_ID_PREFIX}${String(barcode)}`,
    kind,
    name: row.name,
    brand: row.brand,
    barcode,
    nutrientsPer100G,
    portions: [defaultPortion, ...otherPortions],
    hasSuspectLabel: kind === 'branded' && hasEnergyMismatch(nutrientsPer100G),
  };
}

function findFoodWhere(database: CatalogDatabase, condition: SQL): CatalogFood | null {
  const row = database.select().from(foods).where(condition).get();
  return row ? toCatalogFood(row) : null;
}

/** `gtin14` is a result of `normalizeBarcode`. */
export function findFoodByBarcode(database: CatalogDatabase, gtin14: string): CatalogFood | null {
  if (!/^\d{14}$/.test(gtin14)) return null;
  return findFoodWhere(database, eq(foods.barcode, Number(gtin14)));
}

export function readFood(database: CatalogDatabase, id: string): CatalogFood | null {
  return id.startsWith(BRANDED_ID_PREFIX)
    ? findFoodByBarcode(database, id.slice(BRANDED_ID_PREFIX.length))
    : findFoodWhere(database, eq(foods.id, id));
}
