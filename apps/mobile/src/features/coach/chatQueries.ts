import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { desc, eq } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import type { ApiErrorCode } from '../../api/createApiClient';
import { isInList } from '../../database/isInList';
import { chatMessages, unsentMessages } from '../../database/tables/chat';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** The prefix of every query that reads the chat tables. */
export const CHAT_QUERY_KEY = ['chat'];

export type OutgoingMessage = Pick<ChatMessage, 'id' | 'text' | 'photoId'>;
export type UnsentMessage = typeof unsentMessages.$inferSelect;

/** Returns messages newest first. */
export function readMessagePage(database: SqliteDatabase, page: Page): ChatMessage[] {
  return database
    .select()
    .from(chatMessages)
    .orderBy(desc(chatMessages.sequence))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

/** A message that the server has is no longer unsent, even when its own response was lost. */
export function storeMessages(database: SqliteDatabase, messages: ChatMessage[]): void {
  if (messages.length === 0) return;
  const messageIds = messages.map(({ id }) => id);
  database.transaction(() => {
    database.insert(chatMessages).values(messages).onConflictDoNothing().run();
    database.delete(unsentMessages).where(isInList(unsentMessages.id, messageIds)).run();
  });
}

/** Returns messages oldest first. */
export function readUnsentMessages(database: SqliteDatabase): UnsentMessage[] {
  return database.select().from(unsentMessages).orderBy(unsentMessages.localIndex).all();
}

export function storeUnsentMessage(database: SqliteDatabase, message: OutgoingMessage): void {
  database.insert(unsentMessages).values(message).onConflictDoNothing().run();
}

export function markMessageFailed(
  database: SqliteDatabase,
  messageId: string,
  errorCode: ApiErrorCode,
): void {
  database.update(unsentMessages).set({ errorCode }).where(eq(unsentMessages.id, messageId)).run();
}

export function deleteUnsentMessage(database: SqliteDatabase, messageId: string): void {
  database.delete(unsentMessages).where(eq(unsentMessages.id, messageId)).run();
}
