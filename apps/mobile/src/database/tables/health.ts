// The state of the health sync. It belongs to this phone's health store, so none of it is synced.
import { WRITE_BACK_ENTITIES } from '@workout-meal-log/domain/health';
import type { SleepInterval, SleepNight } from '@workout-meal-log/domain/sleep';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HealthFeed } from '../../services/HealthServices';

/** Holds at most one row. */
export const healthConnection = sqliteTable('health_connection', {
  id: integer().primaryKey(),
  isConnected: integer({ mode: 'boolean' }).notNull(),
  lastSyncedAt: text(),
  /** The batch that a history import resumes after a restart; `null` once it is complete. */
  historyBatch: text({ mode: 'json' }).$type<{ batchId: string; createdAt: string }>(),
});

export const healthCursors = sqliteTable('health_cursors', {
  feed: text().$type<HealthFeed>().primaryKey(),
  cursor: text().notNull(),
});

/** The workouts that the health store has reported. An outdated one is due to be read. */
export const healthWorkouts = sqliteTable(
  'health_workouts',
  {
    externalId: text().primaryKey(),
    startedAt: text().notNull(),
    isOutdated: integer({ mode: 'boolean' }).notNull(),
    needsRouteConsent: integer({ mode: 'boolean' }).notNull().default(false),
    /** The workout from another source that this one is a copy of. */
    loggedWorkoutId: text(),
  },
  (table) => [
    index('health_workouts_started_at').on(table.startedAt),
    index('health_workouts_outdated').on(table.isOutdated, table.startedAt),
    index('health_workouts_route_consent').on(table.needsRouteConsent, table.startedAt),
    index('health_workouts_logged_workout').on(table.loggedWorkoutId),
  ],
);

/** A copy of the store's sleep records. A deletion names only an id, which this maps to a night. */
export const healthSleepRecords = sqliteTable(
  'health_sleep_records',
  {
    externalId: text().primaryKey(),
    /** The UTC date on which the last interval ends. */
    endDate: text().notNull(),
    sourceName: text().notNull(),
    timeZone: text().notNull(),
    intervals: text({ mode: 'json' }).$type<SleepInterval[]>().notNull(),
  },
  (table) => [index('health_sleep_records_end_date').on(table.endDate)],
);

/** The wake dates that sleep records may belong to. An outdated one is due to be built. */
export const healthNights = sqliteTable(
  'health_nights',
  {
    date: text().primaryKey(),
    isOutdated: integer({ mode: 'boolean' }).notNull(),
    lastBuiltNight: text({ mode: 'json' }).$type<SleepNight>(),
  },
  (table) => [index('health_nights_outdated').on(table.isOutdated, table.date)],
);

/** The write-back queue, and what has been written for each row. */
export const healthWrites = sqliteTable(
  'health_writes',
  {
    entityId: text().primaryKey(),
    entity: text({ enum: WRITE_BACK_ENTITIES }).notNull(),
    /** A count rather than a flag, so that an edit made during a write stays queued. */
    pendingEditCount: integer().notNull(),
    writtenVersion: integer().notNull().default(0),
    writtenTypes: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  (table) => [index('health_writes_pending').on(table.pendingEditCount)],
);
