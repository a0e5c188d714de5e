// Usage: npm run -s parse:meals < meals.txt
// Reads one meal text per line, and prints one line of JSON for each.
import { createInterface } from 'node:readline';

import { devEnvironment } from '@workout-meal-log/dev/devEnvironment';
import { sumNutrients } from '@workout-meal-log/domain/nutrition';
import {
  computeFoodNutrients,
  type ParsedMeal,
  parseMealText,
} from '@workout-meal-log/food-catalog';
import { buildCatalogIfMissing, openCatalog } from '@workout-meal-log/food-catalog/builder';
import { round } from 'es-toolkit';

function formatMeal({ items, unmatchedWords }: ParsedMeal): string {
  const totals = sumNutrients(items.map((item) => computeFoodNutrients(item.food, item.weightG)));
  return JSON.stringify({
    kcal: round(totals.kcal),
    proteinG: round(totals.proteinG, 1),
    carbsG: round(totals.carbsG, 1),
    fatG: round(totals.fatG, 1),
    items: items.map((item) => ({ name: item.food.name, weightG: round(item.weightG, 1) })),
    unmatchedWords,
  });
}

await buildCatalogIfMissing({
  foodDataDirectory: devEnvironment.FOOD_DATA_DIRECTORY,
  reportProgress: console.error,
});
const database = openCatalog();

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  try {
    console.log(formatMeal(parseMealText(database, line)));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    // An oversized text still gets its line, so that output and input stay aligned.
    console.log(JSON.stringify({ error: error.message }));
    process.exitCode = 1;
  }
}
