import { GARMIN_LINK_ERRORS } from '@workout-meal-log/domain/garmin';
import { bigint, boolean, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { ownerColumns } from './auth';

export const garminLinks = pgTable(
  'garmin_links',
  {
    ...ownerColumns,
    garminUserId: text().notNull().unique('garmin_links_garmin_user_id_unique'),
    encryptedTokens: text().notNull(),
    tokensIssuedAt: instant().notNull(),
    accessTokenExpiresAt: instant().notNull(),
    permissions: text().array().notNull(),
    allowsSendingWorkouts: boolean().notNull(),
    allowsAiAccess: boolean().notNull(),
    deviceName: text(),
    lastSyncedAt: instant(),
    error: text({ enum: GARMIN_LINK_ERRORS }),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** A link that was started and not yet approved. A user has at most one. */
export const garminAuthorizations = pgTable(
  'garmin_authorizations',
  {
    ...ownerColumns,
    stateHash: text().notNull(),
    encryptedCodeVerifier: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** The copy of a planned workout in Garmin Connect. Garmin's ids are 64-bit integers. */
export const garminWorkouts = pgTable(
  'garmin_workouts',
  {
    ...ownerColumns,
    plannedId: uuid().notNull(),
    workoutId: text().notNull(),
    ownerId: text().notNull(),
    /** Identifies the content that Garmin holds. */
    contentHash: text().notNull(),
    /** `null` until the workout is in the calendar. */
    scheduleId: text(),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.plannedId] })],
);

/** A webhook record that is not logged yet. */
export const garminActivities = pgTable(
  'garmin_activities',
  {
    /** In the order of arrival. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...ownerColumns,
    /** JSON text: `jsonb` refuses some strings that are valid JSON. */
    payload: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);
