import { SLEEP_SOURCES } from '@workout-meal-log/domain/sleep';
import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant } from '../columns';

export const sleepNights = pgTable(
  'sleep_nights',
  {
    ...entityKeyColumns,
    date: date().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    deepMin: integer().notNull(),
    lightMin: integer().notNull(),
    remMin: integer().notNull(),
    unstagedMin: integer().notNull(),
    awakeMin: integer().notNull(),
    source: text({ enum: SLEEP_SOURCES }).notNull(),
    sourceName: text(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);
