import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { round } from 'es-toolkit';

import { computeCheckDigit, normalizeBarcode, padBarcode } from '../../barcode';
import type { FoodPortion } from '../../catalogFood';
import { cleanBrand, cleanServingLabel, cleanUnits } from './displayText';
import { type Download, forEachRow, hasTable } from './download';
import type { NutrientLookup } from './nutrientLookup';

const BRANDED_TABLE = {
  fileName: 'branded_food.csv',
  columns: [
    'fdc_id',
    'gtin_upc',
    'modified_date',
    'brand_name',
    'brand_owner',
    'serving_size',
    'serving_size_unit',
    'household_serving_fulltext',
  ],
} as const;

const UPC_A_PAYLOAD_LENGTH = 11;

type BrandedRow = Record<(typeof BRANDED_TABLE.columns)[number], string>;

/** A branded food without its name, which is in another table. */
export interface Product {
  fdcId: number;
  modifiedDate: string;
  barcode: number;
  brand: string;
  nutrientsPer100G: Nutrients;
  portions: FoodPortion[];
}

/** Manufacturers submit codes without leading zeros, without the check digit, or as UPC-E. */
function parseSubmittedBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^0*[1-9]\d*$/.test(digits)) return null;
  const paddedGtin = normalizeBarcode(padBarcode(digits));
  if (digits.length !== UPC_A_PAYLOAD_LENGTH) return normalizeBarcode(digits) ?? paddedGtin;
  // A code that kept a leading zero is short at its end, even if its last digit happens to check.
  if (paddedGtin !== null && !digits.startsWith('0')) return paddedGtin;
  return padBarcode(digits + computeCheckDigit(digits));
}

/** A drink's nutrients are per 100 ml, so counting 1 ml as 1 g gives the values of its label. */
function parsePortions(row: BrandedRow): FoodPortion[] {
  const weightG = round(Number(row.serving_size), 1);
  const unit = cleanUnits(row.serving_size_unit);
  if (!(weightG > 0) || (unit !== 'g' && unit !== 'ml')) return [];
  return [{ label: cleanServingLabel(row.household_serving_fulltext) ?? '1 serving', weightG }];
}

function isNewer(row: BrandedRow, product: Product | undefined): boolean {
  if (!product) return true;
  if (row.modified_date === product.modifiedDate) return Number(row.fdc_id) > product.fdcId;
  return row.modified_date > product.modifiedDate;
}

/** Returns the newest valid product of each barcode, by `fdc_id`. */
export async function readBrandedProducts(
  download: Download,
  findNutrients: NutrientLookup,
): Promise<Map<number, Product>> {
  if (!hasTable(download, BRANDED_TABLE)) return new Map();
  const productByBarcode = new Map<number, Product>();

  await forEachRow(download, BRANDED_TABLE, (row) => {
    const gtin14 = parseSubmittedBarcode(row.gtin_upc);
    const nutrientsPer100G = findNutrients(row.fdc_id);
    // Most undated rows hold values per serving in place of values per 100 g.
    if (gtin14 === null || nutrientsPer100G === null || row.modified_date === '') return;
    const barcode = Number(gtin14);
    if (!isNewer(row, productByBarcode.get(barcode))) return;
    productByBarcode.set(barcode, {
      fdcId: Number(row.fdc_id),
      modifiedDate: row.modified_date,
      barcode,
      brand: cleanBrand(row.brand_name || row.brand_owner),
      nutrientsPer100G,
      portions: parsePortions(row),
    });
  });

  return new Map(Array.from(productByBarcode.values(), (product) => [product.fdcId, product]));
}
