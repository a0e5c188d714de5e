// Derived from the workouts by `updateRecordTables`. These tables are neither synced nor undone.
// The rows of a workout are indexed by its start, not its id: an import arrives in time order, so
// it appends to that index, whereas random ids would rewrite the whole index in every transaction.
import { RECORD_METRICS } from '@workout-meal-log/domain/records';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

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
    index('exercise_results_workout').on(table.startedAt),
    index('exercise_results_exercise').on(table.exerciseId, table.date, table.startedAt),
    index('exercise_results_rank')
      .on(table.exerciseId, sql`cast(-weight_kg as real)`, table.startedAt)
      .where(isNotNull(table.weightKg)),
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

const candidateColumns = {
  categoryKey: text().notNull(),
  sortValue: real().notNull(),
  ...recordColumns,
};

/** The candidates of every metric but `heaviest`. */
export const storedCandidates = sqliteTable('stored_candidates', candidateColumns, (table) => [
  index('stored_candidates_workout').on(table.achievedAt),
  index('stored_candidates_rank').on(table.categoryKey, table.sortValue, table.achievedAt),
]);

/**
 * Each workout's best value in each category, so that a deleted record has a successor. Most are
 * heaviest sets, which `exerciseResults` already holds; their category key is the exercise id.
 * SQLite reads the rank indexes in order only if both halves have the same column types.
 */
export const recordCandidates = sqliteView('record_candidates', candidateColumns).as(sql`
  select category_key, sort_value, metric, exercise_id, workout_type, segment_m,
    value, workout_id, date, achieved_at
  from stored_candidates
  union all
  select exercise_id, cast(-weight_kg as real), cast('heaviest' as text), exercise_id,
    cast(null as text), cast(null as real), weight_kg, workout_id, date, started_at
  from exercise_results
  where weight_kg is not null
`);

/** The best candidate of each category. */
export const personalRecords = sqliteTable(
  'personal_records',
  { categoryKey: text().primaryKey(), ...recordColumns },
  (table) => [index('personal_records_exercise').on(table.exerciseId)],
);
