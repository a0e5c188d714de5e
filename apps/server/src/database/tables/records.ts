import type { PersonalRecord } from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns } from './auth';

export type SourcedRecord = PersonalRecord & Pick<Workout, 'source' | 'sourceName'>;

/** Each workout's best value in each category, derived when the workout is committed. */
export const recordCandidates = pgTable(
  'record_candidates',
  {
    ...ownerColumns,
    workoutId: uuid().notNull(),
    categoryKey: text().notNull(),
    /** Ascending order is best first. */
    sortValue: doublePrecision().notNull(),
    /** The greatest `sortValue` that ties with this one. */
    maxTiedSortValue: doublePrecision().notNull(),
    achievedAt: instant().notNull(),
    /** Garmin data counts only with the user's consent, and its substitute only without. */
    visibility: text({ enum: ['always', 'withConsent', 'withoutConsent'] }).notNull(),
    record: json().$type<SourcedRecord>().notNull(),
  },
  (table) => [
    index().on(table.workoutId),
    index().on(table.userId, table.categoryKey, table.sortValue),
  ],
);
