import {
  FOOD_SOURCES,
  type FoodItem,
  MEALS,
  SAVED_FOOD_KINDS,
} from '@workout-meal-log/domain/nutrition';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { nutrientColumns } from '../columns';

export const foodEntries = sqliteTable(
  'food_entries',
  {
    id: text().primaryKey(),
    ...nutrientColumns,
    date: text().notNull(),
    eatenAt: text().notNull(),
    meal: text({ enum: MEALS }).notNull(),
    description: text().notNull(),
    portionFactor: real().notNull(),
    portionLabel: text(),
    portionWeightG: real(),
    items: text({ mode: 'json' }).$type<FoodItem[]>().notNull(),
    source: text({ enum: FOOD_SOURCES }).notNull(),
    catalogFoodId: text(),
    barcode: text(),
  },
  (table) => [index('food_entries_date').on(table.date, table.eatenAt)],
);

export const savedFoods = sqliteTable(
  'saved_foods',
  {
    id: text().primaryKey(),
    ...nutrientColumns,
    kind: text({ enum: SAVED_FOOD_KINDS }).notNull(),
    name: text().notNull(),
    portionLabel: text(),
    portionWeightG: real(),
    items: text({ mode: 'json' }).$type<FoodItem[]>().notNull(),
    catalogFoodId: text(),
    barcode: text(),
  },
  (table) => [index('saved_foods_barcode').on(table.barcode)],
);
