import { type ChangeDraft, draftCreate, draftDelete } from '../changes';
import type { LocalDate } from '../dates';
import type { FoodEntry } from '../nutrition';
import { TOTAL_PORTION_LABELS } from './foodTotals';
import { getNearbyDateRange } from './getNearbyDateRange';
import type { ImportLogReader } from './ImportLogReader';

const DETAIL_LEVELS = { dayTotal: 0, mealTotal: 1, food: 2 };

function getDetailLevel({ portionLabel }: FoodEntry): number {
  if (portionLabel === TOTAL_PORTION_LABELS.day) return DETAIL_LEVELS.dayTotal;
  if (portionLabel === TOTAL_PORTION_LABELS.meal) return DETAIL_LEVELS.mealTotal;
  return DETAIL_LEVELS.food;
}

/** Returns a function that tells whether `entries` record the date of an entry in more detail. */
function createDetailCheck(entries: FoodEntry[]): (entry: FoodEntry) => boolean {
  const maxLevels = new Map<LocalDate, number>();
  for (const entry of entries) {
    maxLevels.set(entry.date, Math.max(getDetailLevel(entry), maxLevels.get(entry.date) ?? 0));
  }
  return (entry) => (maxLevels.get(entry.date) ?? 0) > getDetailLevel(entry);
}

/**
 * A daily summary and a food log record the same food, so each date keeps the more detailed one: a
 * new total is left out, and a stored total is deleted.
 */
export async function draftNewFoodEntries(
  entries: FoodEntry[],
  reader: ImportLogReader,
): Promise<ChangeDraft[]> {
  if (entries.length === 0) return [];

  const storedEntries = await reader.readFoodEntries(getNearbyDateRange(entries));
  const isLogMoreDetailed = createDetailCheck(storedEntries);
  const newEntries = entries.filter((entry) => !isLogMoreDetailed(entry));
  const isFileMoreDetailed = createDetailCheck(newEntries);
  return [
    ...newEntries.map((entry) => draftCreate('foodEntry', entry)),
    ...storedEntries.filter(isFileMoreDetailed).map((total) => draftDelete('foodEntry', total)),
  ];
}
