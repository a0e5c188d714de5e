import { BODY_METRIC_SOURCES } from '@workout-meal-log/domain/body';
import { isNotNull } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const bodyMetrics = sqliteTable(
  'body_metrics',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    measuredAt: text().notNull(),
    weightKg: real(),
    waistCm: real(),
    bodyFatPct: real(),
    source: text({ enum: BODY_METRIC_SOURCES }).notNull(),
  },
  (table) => [
    index('body_metrics_date').on(table.date, table.measuredAt, table.id),
    // Few rows have these values, so finding the latest one would otherwise scan the history.
    index('body_metrics_waist')
      .on(table.date, table.measuredAt, table.id)
      .where(isNotNull(table.waistCm)),
    index('body_metrics_body_fat')
      .on(table.date, table.measuredAt, table.id)
      .where(isNotNull(table.bodyFatPct)),
  ],
);
