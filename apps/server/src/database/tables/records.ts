import type { RecordCandidate } from '@workout-meal-log/domain/records';
import { WORKOUT_SOURCES } from '@workout-meal-log/domain/workouts';
import { boolean, date, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns } from './auth';

/** Derived from each workout when it is committed, so that reading records parses no set or route. */
export const recordCandidates = pgTable(
  'record_candidates',
  {
    ...ownerColumns,
    workoutId: uuid().notNull(),
    /** A workout with a route also has a row without it, for when the route may not be read. */
    usesRoute: boolean().notNull(),
    date: date().notNull(),
    achievedAt: instant().notNull(),
    source: text({ enum: WORKOUT_SOURCES }).notNull(),
    sourceName: text(),
    candidates: jsonb().$type<RecordCandidate[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.workoutId, table.usesRoute] })],
);
