import { ACTIVITY_LEVELS, GOALS, SEXES, TARGET_MODES } from '@workout-meal-log/domain/profile';
import { UNIT_SYSTEMS } from '@workout-meal-log/domain/units';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  sex: text({ enum: SEXES }).notNull(),
  figure: text({ enum: SEXES }).notNull(),
  heightCm: real().notNull(),
  birthYear: integer().notNull(),
  startWeightKg: real().notNull(),
  goal: text({ enum: GOALS }).notNull(),
  paceKgPerWeek: real().notNull(),
  activity: text({ enum: ACTIVITY_LEVELS }).notNull(),
  targetMode: text({ enum: TARGET_MODES }).notNull(),
  timeZone: text().notNull(),
});
