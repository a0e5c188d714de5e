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

interface ProductVersion {
  fdcId: number;
  modifiedAtMs: number;
}

/** A branded food without its name and nutrients, which are in other tables. */
export interface Product {
  barcode: number;
  brand: string;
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

function isNewer(version: ProductVersion, other: ProductVersion): boolean {
  if (version.modifiedAtMs === other.modifiedAtMs) return version.fdcId > other.fdcId;
  return version.modifiedAtMs > other.modifiedAtMs;
}

/** Returns each barcode under the `fdc_id` of its newest valid row. */
async function selectNewestVersions(
  download: Download,
  findNutrients: NutrientLookup,
): Promise<Map<number, number>> {
  const versionByBarcode = new Map<number, ProductVersion>();

  await forEachRow(download, BRANDED_TABLE, (row) => {
    const gtin14 = parseSubmittedBarcode(row.gtin_upc);
    // Most undated rows hold values per serving in place of values per 100 g.
    if (gtin14 === null || row.modified_date === '' || !findNutrients(row.fdc_id)) return;
    const version = { fdcId: Number(row.fdc_id), modifiedAtMs: Date.parse(row.modified_date) };
    const newestVersion = versionByBarcode.get(Number(gtin14));
    if (!newestVersion) versionByBarcode.set(Number(gtin14), { ...version });
    else if (isNewer(version, newestVersion)) Object.assign(newestVersion, version);
  });

  return new Map(Array.from(versionByBarcode, ([barcode, { fdcId }]) => [fdcId, barcode]));
}

/**
 * Returns the newest valid product of each barcode, by `fdc_id`. The table is read twice, because
 * building a product for each superseded version takes the process past 1 GB.
 */
export async function readBrandedProducts(
  download: Download,
  findNutrients: NutrientLookup,
): Promise<Map<number, Product>> {
  if (!hasTable(download, BRANDED_TABLE)) return new Map();
  const barcodeByFdcId = await selectNewestVersions(download, findNutrients);

  const productByFdcId = new Map<number, Product>();
  await forEachRow(download, BRANDED_TABLE, (row) => {
    const barcode = barcodeByFdcId.get(Number(row.fdc_id));
    if (barcode === undefined) return;
    const brand = cleanBrand(row.brand_name || row.brand_owner);
    productByFdcId.set(Number(row.fdc_id), { barcode, brand, portions: parsePortions(row) });
  });
  return productByFdcId;
}
