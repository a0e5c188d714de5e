import { PLAN_AUTHORS, PLAN_STATUSES, type Step } from '@workout-meal-log/domain/plans';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const routines = sqliteTable('routines', {
  id: text().primaryKey(),
  title: text().notNull(),
  type: text({ enum: WORKOUT_TYPES }).notNull(),
  notes: text().notNull(),
  steps: text({ mode: 'json' }).$type<Step[]>().notNull(),
});

export const plannedWorkouts = sqliteTable(
  'planned_workouts',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    createdBy: text({ enum: PLAN_AUTHORS }).notNull(),
    routineId: text(),
    title: text().notNull(),
    type: text({ enum: WORKOUT_TYPES }).notNull(),
    notes: text().notNull(),
    steps: text({ mode: 'json' }).$type<Step[]>().notNull(),
  },
  (table) => [index('planned_workouts_date').on(table.date)],
);
