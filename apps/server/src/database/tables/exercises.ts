import {
  EQUIPMENT_TYPES,
  EXERCISE_MEASURES,
  LOAD_TYPES,
  type Muscle,
} from '@workout-meal-log/domain/exercises';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns } from '../columns';

export const customExercises = pgTable(
  'custom_exercises',
  {
    ...entityKeyColumns,
    name: text().notNull(),
    category: text({ enum: WORKOUT_TYPES }).notNull(),
    equipment: text({ enum: EQUIPMENT_TYPES }).notNull(),
    loadType: text({ enum: LOAD_TYPES }).notNull(),
    measure: text({ enum: EXERCISE_MEASURES }).notNull(),
    primaryMuscles: jsonb().$type<Muscle[]>().notNull(),
    animationId: text(),
    isArchived: boolean().notNull(),
  },
  defineEntityKey,
);
