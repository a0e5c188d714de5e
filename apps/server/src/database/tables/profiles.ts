import { ACTIVITY_LEVELS, GOALS, SEXES, TARGET_MODES } from '@workout-meal-log/domain/profile';
import { UNIT_SYSTEMS } from '@workout-meal-log/domain/units';
import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns } from '../columns';

export const profiles = pgTable(
  'profiles',
  {
    ...entityKeyColumns,
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    sex: text({ enum: SEXES }).notNull(),
    figure: text({ enum: SEXES }).notNull(),
    heightCm: doublePrecision().notNull(),
    birthYear: integer().notNull(),
    startWeightKg: doublePrecision().notNull(),
    goal: text({ enum: GOALS }).notNull(),
    paceKgPerWeek: doublePrecision().notNull(),
    activity: text({ enum: ACTIVITY_LEVELS }).notNull(),
    targetMode: text({ enum: TARGET_MODES }).notNull(),
    timeZone: text().notNull(),
  },
  defineEntityKey,
);
