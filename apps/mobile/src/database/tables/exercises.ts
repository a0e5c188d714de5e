import {
  EQUIPMENT_TYPES,
  EXERCISE_MEASURES,
  LOAD_TYPES,
  type Muscle,
} from '@workout-meal-log/domain/exercises';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const customExercises = sqliteTable('custom_exercises', {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text({ enum: WORKOUT_TYPES }).notNull(),
  equipment: text({ enum: EQUIPMENT_TYPES }).notNull(),
  loadType: text({ enum: LOAD_TYPES }).notNull(),
  measure: text({ enum: EXERCISE_MEASURES }).notNull(),
  primaryMuscles: text({ mode: 'json' }).$type<Muscle[]>().notNull(),
  animationId: text(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
});
