import { type DailyTarget, TARGET_REASONS } from '@workout-meal-log/domain/targets';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { nutrientColumns } from '../columns';

export const dailyTargets = sqliteTable(
  'daily_targets',
  {
    id: text().primaryKey(),
    ...nutrientColumns,
    date: text().notNull(),
    setAt: text().notNull(),
    reason: text({ enum: TARGET_REASONS }).notNull(),
    adjustment: text({ mode: 'json' }).$type<DailyTarget['adjustment']>(),
  },
  (table) => [index('daily_targets_date').on(table.date, table.setAt, table.id)],
);
