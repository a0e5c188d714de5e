import type { Nutrients } from '@workout-meal-log/domain/nutrition';

import type { SourceFood } from '../sourceFood';
import { type Product, readBrandedProducts } from './brandedProducts';
import { cleanProductName } from './displayText';
import { type Download, forEachRow } from './download';
import { readNutrientLookup } from './nutrientLookup';
import { readSurveyFoods } from './surveyFoods';

const FOOD_TABLE = {
  fileName: 'food.csv',
  columns: ['fdc_id', 'data_type', 'description'],
} as const;

function toSourceFood(
  product: Product,
  description: string,
  nutrientsPer100G: Nutrients,
): SourceFood {
  const { barcode, brand, portions } = product;
  const name = cleanProductName(description, brand);
  return { barcode, name, brand: brand || undefined, nutrientsPer100G, portions };
}

export async function readFoodDataCentral(
  download: Download,
): Promise<{ surveyFoods: SourceFood[]; brandedFoods: SourceFood[] }> {
  const findNutrients = await readNutrientLookup(download);
  const productByFdcId = await readBrandedProducts(download, findNutrients);

  const brandedFoods: SourceFood[] = [];
  const surveyDescriptionByFdcId = new Map<string, string>();
  await forEachRow(download, FOOD_TABLE, (row) => {
    if (row.description === '') return;
    const product = productByFdcId.get(Number(row.fdc_id));
    const nutrients = product && findNutrients(row.fdc_id);
    if (nutrients) {
      brandedFoods.push(toSourceFood(product, row.description, nutrients));
    } else if (row.data_type === 'survey_fndds_food') {
      surveyDescriptionByFdcId.set(row.fdc_id, row.description);
    }
  });

  const surveyFoods = await readSurveyFoods(download, surveyDescriptionByFdcId, findNutrients);
  return { surveyFoods, brandedFoods };
}
