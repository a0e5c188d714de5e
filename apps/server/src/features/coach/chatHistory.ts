import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { and, desc, eq, getTableColumns, inArray, lt } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { chatMessages } from '../../database/tables/chatMessages';
import type { LogOwner } from '../logTools';

const MESSAGE_COLUMNS = omit(getTableColumns(chatMessages), ['userId']);

/** Returns the latest `maxCount` messages whose sequence is below `before`, oldest first. */
export async function readLatestMessages(
  { database, userId }: LogOwner,
  maxCount: number,
  before = Number.MAX_SAFE_INTEGER,
): Promise<ChatMessage[]> {
  const messages = await database
    .select(MESSAGE_COLUMNS)
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), lt(chatMessages.sequence, before)))
    .orderBy(desc(chatMessages.sequence))
    .limit(maxCount);
  return messages.reverse();
}

/** Returns the oldest message first. */
export function readMessagesById(
  { database, userId }: LogOwner,
  ids: string[],
): Promise<ChatMessage[]> {
  return database
    .select(MESSAGE_COLUMNS)
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), inArray(chatMessages.id, ids)))
    .orderBy(chatMessages.sequence);
}

/** Stores `messages` in one statement, and returns those whose ids were not stored before. */
export function insertMessages(
  { database, userId }: LogOwner,
  messages: Omit<ChatMessage, 'sequence'>[],
): Promise<ChatMessage[]> {
  return database
    .insert(chatMessages)
    .values(messages.map((message) => ({ ...message, userId })))
    .onConflictDoNothing()
    .returning(MESSAGE_COLUMNS);
}
