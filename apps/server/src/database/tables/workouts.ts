import {
  type HeartRateSample,
  type RoutePoint,
  type SetLog,
  WORKOUT_SOURCES,
  WORKOUT_TYPES,
} from '@workout-meal-log/domain/workouts';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant } from '../columns';

export const workouts = pgTable(
  'workouts',
  {
    ...entityKeyColumns,
    plannedId: uuid(),
    type: text({ enum: WORKOUT_TYPES }).notNull(),
    title: text().notNull(),
    notes: text().notNull(),
    date: date().notNull(),
    startedAt: instant().notNull(),
    durationSec: integer().notNull(),
    distanceM: doublePrecision(),
    kcal: doublePrecision(),
    source: text({ enum: WORKOUT_SOURCES }).notNull(),
    sourceName: text(),
    sets: jsonb().$type<SetLog[]>().notNull(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);

export const workoutSamples = pgTable(
  'workout_samples',
  {
    ...entityKeyColumns,
    route: jsonb().$type<RoutePoint[]>().notNull(),
    heartRates: jsonb().$type<HeartRateSample[]>().notNull(),
    source: text({ enum: WORKOUT_SOURCES }).notNull(),
    sourceName: text(),
  },
  defineEntityKey,
);
