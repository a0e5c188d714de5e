import { SLEEP_SOURCES } from '@workout-meal-log/domain/sleep';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sleepNights = sqliteTable(
  'sleep_nights',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    deepMin: integer().notNull(),
    lightMin: integer().notNull(),
    remMin: integer().notNull(),
    unstagedMin: integer().notNull(),
    awakeMin: integer().notNull(),
    source: text({ enum: SLEEP_SOURCES }).notNull(),
    sourceName: text(),
  },
  (table) => [index('sleep_nights_date').on(table.date)],
);
