import { type CoachCard, MESSAGE_ROLES } from '@workout-meal-log/domain/coach';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiErrorCode } from '../../api/createApiClient';

/** A cache of the history that the server holds. */
export const chatMessages = sqliteTable('chat_messages', {
  sequence: integer().primaryKey(),
  id: text().notNull(),
  role: text({ enum: MESSAGE_ROLES }).notNull(),
  text: text().notNull(),
  photoId: text(),
  cards: text({ mode: 'json' }).$type<CoachCard[]>().notNull(),
  createdAt: text().notNull(),
});

/** The user's messages that have no reply yet. */
export const unsentMessages = sqliteTable('unsent_messages', {
  localIndex: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  text: text().notNull(),
  photoId: text(),
  /** Why the last attempt failed. An attempt that the app's exit interrupts keeps the default. */
  errorCode: text().$type<ApiErrorCode>().notNull().default('unreachable'),
});
