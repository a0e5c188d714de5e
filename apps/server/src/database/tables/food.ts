import {
  FOOD_SOURCES,
  type FoodItem,
  MEALS,
  SAVED_FOOD_KINDS,
} from '@workout-meal-log/domain/nutrition';
import { date, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant, nutrientColumns } from '../columns';

export const foodEntries = pgTable(
  'food_entries',
  {
    ...entityKeyColumns,
    ...nutrientColumns,
    date: date().notNull(),
    eatenAt: instant().notNull(),
    meal: text({ enum: MEALS }).notNull(),
    description: text().notNull(),
    portionFactor: doublePrecision().notNull(),
    portionLabel: text(),
    portionWeightG: doublePrecision(),
    items: jsonb().$type<FoodItem[]>().notNull(),
    source: text({ enum: FOOD_SOURCES }).notNull(),
    catalogFoodId: text(),
    barcode: text(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);

export const savedFoods = pgTable(
  'saved_foods',
  {
    ...entityKeyColumns,
    ...nutrientColumns,
    kind: text({ enum: SAVED_FOOD_KINDS }).notNull(),
    name: text().notNull(),
    portionLabel: text(),
    portionWeightG: doublePrecision(),
    items: jsonb().$type<FoodItem[]>().notNull(),
    catalogFoodId: text(),
    barcode: text(),
  },
  defineEntityKey,
);
