import { partition, sortBy, uniqBy } from 'es-toolkit';

import type { FoodPortion } from '../../catalogFood';
import type { SourceFood } from '../sourceFood';
import { cleanSurveyText } from './displayText';
import { type Download, forEachRow } from './download';
import type { NutrientLookup } from './nutrientLookup';

const SURVEY_TABLE = {
  fileName: 'survey_fndds_food.csv',
  columns: ['fdc_id', 'food_code'],
} as const;
const PORTION_TABLE = {
  fileName: 'food_portion.csv',
  columns: ['fdc_id', 'portion_description', 'gram_weight'],
} as const;

const UNSPECIFIED_PORTION_LABEL = 'Quantity not specified';

/** The survey's weight for an unspecified quantity becomes the default, under a readable label. */
function orderPortions(surveyPortions: FoodPortion[]): FoodPortion[] {
  const [[unspecifiedPortion], otherPortions] = partition(
    surveyPortions,
    (portion) => portion.label === UNSPECIFIED_PORTION_LABEL,
  );
  // Labels without an amount are notes for the survey's coders.
  const portions = otherPortions.filter((portion) => /^\d/.test(portion.label));
  if (!unspecifiedPortion) return portions;
  const { weightG } = unspecifiedPortion;
  return portions.some((portion) => portion.weightG === weightG)
    ? sortBy(portions, [(portion) => portion.weightG !== weightG])
    : [{ label: '1 serving', weightG }, ...portions];
}

/** Reads the FNDDS foods. Their ids use the food code, because `fdc_id` changes with a release. */
export async function readSurveyFoods(
  download: Download,
  descriptionByFdcId: Map<string, string>,
  findNutrients: NutrientLookup,
): Promise<SourceFood[]> {
  if (descriptionByFdcId.size === 0) return [];

  const portionsByFdcId = new Map<string, FoodPortion[]>();
  await forEachRow(download, PORTION_TABLE, (row) => {
    const weightG = Number(row.gram_weight);
    if (!descriptionByFdcId.has(row.fdc_id) || !(weightG > 0)) return;
    const portion = { label: cleanSurveyText(row.portion_description), weightG };
    portionsByFdcId.set(row.fdc_id, [...(portionsByFdcId.get(row.fdc_id) ?? []), portion]);
  });

  const surveyFoods: SourceFood[] = [];
  await forEachRow(download, SURVEY_TABLE, (row) => {
    const description = descriptionByFdcId.get(row.fdc_id);
    const nutrientsPer100G = findNutrients(row.fdc_id);
    if (description === undefined || nutrientsPer100G === null) return;
    const portions = orderPortions(portionsByFdcId.get(row.fdc_id) ?? []);
    surveyFoods.push({
      id: `fndds:${row.food_code}`,
      name: cleanSurveyText(description),
      nutrientsPer100G,
      portions: uniqBy(portions, (portion) => portion.label),
    });
  });
  // Where a download holds several releases of a food, the newest comes last.
  return uniqBy(surveyFoods.reverse(), (food) => food.id);
}
