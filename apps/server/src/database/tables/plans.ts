import { PLAN_AUTHORS, PLAN_STATUSES, type Step } from '@workout-meal-log/domain/plans';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns } from '../columns';

export const routines = pgTable(
  'routines',
  {
    ...entityKeyColumns,
    title: text().notNull(),
    type: text({ enum: WORKOUT_TYPES }).notNull(),
    notes: text().notNull(),
    steps: jsonb().$type<Step[]>().notNull(),
  },
  defineEntityKey,
);

export const plannedWorkouts = pgTable(
  'planned_workouts',
  {
    ...entityKeyColumns,
    date: date().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    createdBy: text({ enum: PLAN_AUTHORS }).notNull(),
    routineId: uuid(),
    title: text().notNull(),
    type: text({ enum: WORKOUT_TYPES }).notNull(),
    notes: text().notNull(),
    steps: jsonb().$type<Step[]>().notNull(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.date)],
);
