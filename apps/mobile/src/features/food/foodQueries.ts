import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry } from '@workout-meal-log/domain/nutrition';
import { eq } from 'drizzle-orm';

import { foodEntries } from '../../database/tables/food';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Returns the entries of `date`, earliest first. */
export function readFoodEntries(database: SqliteDatabase, date: LocalDate): FoodEntry[] {
  return database
    .select()
    .from(foodEntries)
    .where(eq(foodEntries.date, date))
    .orderBy(foodEntries.eatenAt, foodEntries.description, foodEntries.id)
    .all();
}
