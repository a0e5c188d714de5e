import { BODY_METRIC_SOURCES } from '@workout-meal-log/domain/body';
import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant } from '../columns';

export const bodyMetrics = pgTable(
  'body_metrics',
  {
    ...entityKeyColumns,
    date: date().notNull(),
    measuredAt: instant().notNull(),
    weightKg: doublePrecision(),
    waistCm: doublePrecision(),
    bodyFatPct: doublePrecision(),
    source: text({ enum: BODY_METRIC_SOURCES }).notNull(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);
