import { type DailyTarget, TARGET_REASONS } from '@workout-meal-log/domain/targets';
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant, nutrientColumns } from '../columns';

export const dailyTargets = pgTable(
  'daily_targets',
  {
    ...entityKeyColumns,
    ...nutrientColumns,
    date: date().notNull(),
    setAt: instant().notNull(),
    reason: text({ enum: TARGET_REASONS }).notNull(),
    adjustment: jsonb().$type<DailyTarget['adjustment']>(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);
