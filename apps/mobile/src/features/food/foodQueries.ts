import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry, SavedFood } from '@workout-meal-log/domain/nutrition';
import { desc, eq, sql } from 'drizzle-orm';

import { foodEntries, savedFoods } from '../../database/tables/food';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// About seven weeks at eight entries a day.
const RECENT_ENTRY_COUNT = 400;

/** Returns the entries of `date`, earliest first; of those logged together, the largest first. */
export function readFoodEntries(database: SqliteDatabase, date: LocalDate): FoodEntry[] {
  return database
    .select()
    .from(foodEntries)
    .where(eq(foodEntries.date, date))
    .orderBy(foodEntries.eatenAt, desc(foodEntries.kcal), foodEntries.id)
    .all();
}

/** Returns the latest entries, newest first. */
export function readRecentEntries(database: SqliteDatabase): FoodEntry[] {
  return database
    .select()
    .from(foodEntries)
    .orderBy(desc(foodEntries.date), desc(foodEntries.eatenAt), desc(foodEntries.kcal))
    .limit(RECENT_ENTRY_COUNT)
    .all();
}

/** Has no limit: the user curates this list, so it does not grow with the log. */
export function readSavedFoods(database: SqliteDatabase): SavedFood[] {
  return database
    .select()
    .from(savedFoods)
    .orderBy(sql`${savedFoods.name} collate nocase`, savedFoods.id)
    .all();
}
