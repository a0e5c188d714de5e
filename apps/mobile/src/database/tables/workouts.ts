import {
  type HeartRateSample,
  type RoutePoint,
  WORKOUT_SOURCES,
  WORKOUT_TYPES,
} from '@workout-meal-log/domain/workouts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { setListColumn } from '../compactColumns';

export const workouts = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    plannedId: text(),
    type: text({ enum: WORKOUT_TYPES }).notNull(),
    title: text().notNull(),
    notes: text().notNull(),
    date: text().notNull(),
    startedAt: text().notNull(),
    durationSec: integer().notNull(),
    distanceM: real(),
    kcal: real(),
    source: text({ enum: WORKOUT_SOURCES }).notNull(),
    sourceName: text(),
    sets: setListColumn().notNull(),
  },
  (table) => [
    index('workouts_date').on(table.date, table.startedAt),
    index('workouts_type').on(table.type, table.date, table.startedAt),
  ],
);

export const workoutSamples = sqliteTable('workout_samples', {
  id: text().primaryKey(),
  route: text({ mode: 'json' }).$type<RoutePoint[]>().notNull(),
  heartRates: text({ mode: 'json' }).$type<HeartRateSample[]>().notNull(),
  source: text({ enum: WORKOUT_SOURCES }).notNull(),
  sourceName: text(),
});
