import { type CoachCard, MESSAGE_ROLES } from '@workout-meal-log/domain/coach';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineEntityKey, entityKeyColumns, instant } from '../columns';

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...entityKeyColumns,
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    role: text({ enum: MESSAGE_ROLES }).notNull(),
    text: text().notNull(),
    photoId: uuid(),
    cards: jsonb().$type<CoachCard[]>().notNull(),
    /** `garmin` for a reply that may repeat Garmin data, which a prompt holds only with consent. */
    source: text({ enum: ['app', 'garmin'] })
      .notNull()
      .default('app'),
    createdAt: instant().notNull(),
  },
  (table) => [...defineEntityKey(table), index().on(table.userId, table.sequence)],
);
