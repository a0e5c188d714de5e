import type { Nutrients } from '@workout-meal-log/domain/nutrition';

import { type Download, forEachRow } from './download';

const NUTRIENT_TABLE = {
  fileName: 'food_nutrient.csv',
  columns: ['fdc_id', 'nutrient_id', 'amount'],
} as const;

// Energy, protein, carbohydrate and fat. Some downloads put the nutrient's number in `nutrient_id`.
const NUTRIENT_IDS = [
  ['1008', '208'],
  ['1003', '203'],
  ['1005', '205'],
  ['1004', '204'],
];

// Pure fat has 902 kcal per 100 g. Rounding on a label can push the macros a little past 100 g.
const MAX_KCAL = 902;
const MAX_MACRO_SUM_G = 105;

/** Returns a food's nutrients per 100 g, or `null` when one is missing or impossible. */
export type NutrientLookup = (fdcId: string) => Nutrients | null;

function parseNutrients(amounts: number[]): Nutrients | null {
  const [kcal = NaN, proteinG = NaN, carbsG = NaN, fatG = NaN] = amounts;
  const isPossible =
    amounts.every((amount) => amount >= 0) &&
    kcal <= MAX_KCAL &&
    proteinG + carbsG + fatG <= MAX_MACRO_SUM_G;
  return isPossible ? { kcal, proteinG, carbsG, fatG } : null;
}

export async function readNutrientLookup(download: Download): Promise<NutrientLookup> {
  // One flat array, because an object for each of 2 million foods takes several times the memory.
  const amounts: number[] = [];
  const offsetByFdcId = new Map<number, number>();

  await forEachRow(download, NUTRIENT_TABLE, (row) => {
    const nutrientIndex = NUTRIENT_IDS.findIndex((ids) => ids.includes(row.nutrient_id));
    if (nutrientIndex === -1 || row.amount === '') return;
    let offset = offsetByFdcId.get(Number(row.fdc_id));
    if (offset === undefined) {
      offset = amounts.length;
      offsetByFdcId.set(Number(row.fdc_id), offset);
      amounts.push(...NUTRIENT_IDS.map(() => NaN));
    }
    amounts[offset + nutrientIndex] = Number(row.amount);
  });

  return (fdcId) => {
    const offset = offsetByFdcId.get(Number(fdcId));
    if (offset === undefined) return null;
    return parseNutrients(amounts.slice(offset, offset + NUTRIENT_IDS.length));
  };
}
