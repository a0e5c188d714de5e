import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { and, desc, eq, getTableColumns, inArray, lt, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { chatMessages } from '../../database/tables/chatMessages';
import { matchAiReadable } from '../garmin';
import type { LogOwner } from '../logTools';

const MESSAGE_COLUMNS = omit(getTableColumns(chatMessages), ['userId', 'source']);

export type MessageSource = (typeof chatMessages.$inferSelect)['source'];

/** Returns the latest `maxCount` messages that match `condition`, oldest first. */
async function readMessages(
  { database, userId }: LogOwner,
  condition: SQL,
  maxCount: number,
): Promise<ChatMessage[]> {
  const messages = await database
    .select(MESSAGE_COLUMNS)
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), condition))
    .orderBy(desc(chatMessages.sequence))
    .limit(maxCount);
  return messages.reverse();
}

/** Returns the latest `maxCount` messages whose sequence is below `before`, oldest first. */
export function readLatestMessages(
  owner: LogOwner,
  maxCount: number,
  before = Number.MAX_SAFE_INTEGER,
): Promise<ChatMessage[]> {
  return readMessages(owner, lt(chatMessages.sequence, before), maxCount);
}

/** Returns the latest `maxCount` messages that the model may read, oldest first. */
export function readPromptHistory(owner: LogOwner, maxCount: number): Promise<ChatMessage[]> {
  return readMessages(owner, matchAiReadable(chatMessages), maxCount);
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
  messages: (Omit<ChatMessage, 'sequence'> & { source?: MessageSource })[],
): Promise<ChatMessage[]> {
  return database
    .insert(chatMessages)
    .values(messages.map((message) => ({ ...message, userId })))
    .onConflictDoNothing()
    .returning(MESSAGE_COLUMNS);
}
