import { buildChatMessage } from '@workout-meal-log/test/builders/chat';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import {
  readMessagePage,
  readUnsentMessages,
  storeMessages,
  storeUnsentMessage,
} from './chatQueries';

test('does not duplicate a message that is downloaded twice', () => {
  const { database } = createTestLog();
  const message = buildChatMessage();
  storeMessages(database, [message]);

  storeMessages(database, [message]);

  expect(readMessagePage(database, { offset: 0, limit: 30 })).toEqual([message]);
});

test('removes an unsent message that the history contains', () => {
  const { database } = createTestLog();
  const message = buildChatMessage({ role: 'user' });
  storeUnsentMessage(database, message);

  storeMessages(database, [message]);

  expect(readUnsentMessages(database)).toEqual([]);
});
