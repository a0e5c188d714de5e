// Derived from the workouts by `updateRecordTables`. These tables are neither synced nor undone.
// The rows of a workout are indexed by its start, not its id: an import arrives in time order, so
// it appends to that index, whereas random ids would rewrite the whole index in every transaction.
import { RECORD_METRICS } from '@workout-meal-log/domain/records';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each exercise that was performed in a workout. */
export const exerciseResults = sqliteTable(
  'exercise_results',
  {
    workoutId: text().notNull(),
    exerciseId: text().notNull(),
    date: text().notNull(),
    startedAt: text().notNull(),
    weightKg: real(),
    oneRepMaxKg: real(),
    reps: integer(),
    durationSec: integer(),
    distanceM: real(),
  },
  (table) => [
    index('exercise_results_exercise').on(table.exerciseId, table.startedAt, table.weightKg),
  ],
);

const recordColumns = {
  metric: text({ enum: RECORD_METRICS }).notNull(),
  exerciseId: text(),
  workoutType: text({ enum: WORKOUT_TYPES }),
  segmentM: real(),
  value: real().notNull(),
  workoutId: text().notNull(),
  date: text().notNull(),
  achievedAt: text().notNull(),
};

/**
 * Each workout's best value in each category, so that a deleted record has a successor. Of the
 * heaviest sets, which would be most rows, it holds only those that beat every earlier one.
 */
export const recordCandidates = sqliteTable(
  'record_candidates',
  { categoryKey: text().notNull(), sortValue: real().notNull(), ...recordColumns },
  (table) => [
    index('record_candidates_workout').on(table.achievedAt),
    index('record_candidates_rank').on(table.categoryKey, table.sortValue, table.achievedAt),
  ],
);

/** The best candidate of each category. */
export const personalRecords = sqliteTable(
  'personal_records',
  { categoryKey: text().primaryKey(), ...recordColumns },
  (table) => [index('personal_records_exercise').on(table.exerciseId)],
);
