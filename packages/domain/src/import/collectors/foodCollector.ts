import { mapValues } from 'es-toolkit';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../fields';
import { TOTAL_PORTION_LABELS } from '../../importDrafts/foodTotals';
import { type FoodEntry, suggestMeal, TYPICAL_MEAL_TIMES } from '../../nutrition';
import { findMeal } from '../cells/keywords';
import type { RowReader } from '../cells/RowReader';
import { isMissingValue, toStorableText } from '../cells/text';
import { toTimeMs } from '../cells/timestamps';
import {
  type Collector,
  type CollectorContext,
  DELETED,
  draftEntries,
  IMPORTED,
  MISSING_DATE,
  type RowOutcome,
} from './collector';
import { createOccurrenceCounter, deriveImportedId } from './importedIds';
import { QUANTITY_RULES } from './quantityRules';
import { readTimestampParts } from './timestampFields';

const DEFAULT_DESCRIPTION = 'Imported food';
const MEAL_TIMES_MS = mapValues(TYPICAL_MEAL_TIMES, toTimeMs);

/** Lose It lists calories burned among the meals, and Cronometer the total of each day. */
const NON_MEAL_LABELS = ['exercise', 'total'];
const NOT_A_MEAL: RowOutcome = { status: 'ignored', reason: 'Exercise and daily totals' };
const CONTENT_FIELDS = ['foodName', 'energy', 'protein', 'carbs', 'fat'] as const;
const NO_FOOD: RowOutcome = { status: 'ignored', reason: 'Rows with no food' };

/** A file with none of these columns has a row per day. */
const DETAIL_FIELDS = ['foodName', 'meal', 'time'] as const;

function readPortionLabel(row: RowReader, { preset }: CollectorContext): string | null {
  if (!DETAIL_FIELDS.some((field) => row.hasColumn(field))) return TOTAL_PORTION_LABELS.day;
  if (preset?.isFoodSummary) return TOTAL_PORTION_LABELS.meal;
  const label = `${row.getCell('amount')} ${row.getCell('unit')}`;
  return toStorableText(label, MAX_NAME_LENGTH) || null;
}

/** Collects a file that has one row per food or per meal. */
export function createFoodCollector(context: CollectorContext): Collector {
  const countOccurrence = createOccurrenceCounter();
  const entries: FoodEntry[] = [];

  function addRow(row: RowReader): RowOutcome {
    if (row.readBoolean('isDeleted')) return DELETED;
    if (NON_MEAL_LABELS.includes(row.readLabel('meal'))) return NOT_A_MEAL;
    if (CONTENT_FIELDS.every((field) => isMissingValue(row.getCell(field)))) return NO_FOOD;

    // Blank energy is 0, as for water. Unreadable energy would falsify the day, so it skips the row.
    const kcal = row.readQuantity('energy', QUANTITY_RULES.energy) ?? 0;
    const [energyCause] = row.causes;
    if (energyCause !== undefined) return { status: 'unreadable', cause: energyCause };

    const meal = findMeal(row.readLabel('meal'));
    const parts = readTimestampParts(row, MEAL_TIMES_MS[meal ?? 'snack'], context);
    if (!parts) return MISSING_DATE;
    const timestamp = context.resolveTimestamp(parts);
    const nameField = row.getCell('foodName') === '' ? 'meal' : 'foodName';
    const name = row.readLabel(nameField);
    entries.push({
      id: deriveImportedId('foodEntry', timestamp, name, countOccurrence(timestamp, name)),
      date: timestamp.date,
      eatenAt: timestamp.instant,
      meal: meal ?? suggestMeal(timestamp.time),
      description: row.readText(nameField, MAX_TEXT_LENGTH) || DEFAULT_DESCRIPTION,
      kcal,
      proteinG: row.readQuantity('protein', QUANTITY_RULES.macro) ?? 0,
      carbsG: row.readQuantity('carbs', QUANTITY_RULES.macro) ?? 0,
      fatG: row.readQuantity('fat', QUANTITY_RULES.macro) ?? 0,
      portionFactor: 1,
      portionLabel: readPortionLabel(row, context),
      portionWeightG: null,
      items: [],
      source: 'manual',
      catalogFoodId: null,
      barcode: null,
    });
    return IMPORTED;
  }

  return { addRow, finishEntries: () => draftEntries('foodEntry', entries) };
}
