import type { ErrorCode, Tier } from '@workout-meal-log/domain/api';
import {
  type ChatMessage,
  type CoachCard,
  MESSAGE_PAGE_SIZE,
  sendMessageRequestSchema,
} from '@workout-meal-log/domain/coach';
import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';

import { buildChatMessage } from '../../builders/chat';
import { createEntitlementsCache } from './cachedEntitlements';
import { createJsonResponse } from './createStubFetch';
import { fillField, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

/** A test changes these fields to change the next response. */
interface StubCoachServer {
  messages: ChatMessage[];
  replyCards: CoachCard[];
  errorCode: ErrorCode | null;
  isReachable: boolean;
  requests: { endpoint: string; body: unknown }[];
}

function answerMessage({ messages, replyCards }: StubCoachServer, body: unknown) {
  const { id, text, photoId } = sendMessageRequestSchema.parse(body);
  const sequence = messages.length + 1;
  const userMessage = buildChatMessage({
    id,
    text,
    photoId: photoId ?? null,
    sequence,
    role: 'user',
  });
  const reply = buildChatMessage({ sequence: sequence + 1, cards: replyCards });
  messages.push(userMessage, reply);
  return { userMessage, reply };
}

function readHistoryPage({ messages }: StubCoachServer, before: number) {
  const olderMessages = messages.filter(({ sequence }) => sequence < before);
  return {
    messages: olderMessages.slice(-MESSAGE_PAGE_SIZE),
    hasMore: olderMessages.length > MESSAGE_PAGE_SIZE,
  };
}

function createCoachFetch(server: StubCoachServer): CoreServices['fetch'] {
  return async (url, { method = 'GET', body: rawBody }) => {
    const [endpoint = '', before] = `${method} ${url}`.split('?before=');
    const body: unknown = typeof rawBody === 'string' ? JSON.parse(rawBody) : rawBody;
    server.requests.push({ endpoint, body });
    if (!server.isReachable) throw new TypeError('Network request failed');

    if (endpoint.startsWith('PUT /api/photos/')) return createJsonResponse({});
    if (endpoint === 'GET /api/coach/messages')
      return createJsonResponse(readHistoryPage(server, Number(before ?? Infinity)));
    if (endpoint !== 'POST /api/coach/messages') throw new TypeError(`No stub for ${endpoint}`);
    if (server.errorCode) return createJsonResponse({ code: server.errorCode, message: '' }, 500);
    return createJsonResponse(answerMessage(server, body));
  };
}

type CoachOptions = Parameters<typeof renderApp>[0] & {
  tier?: Tier;
  trialMessagesUsed?: number;
  server?: Partial<StubCoachServer>;
};

/** Renders the Coach tab against a stub of the chat and photo endpoints. */
export async function renderCoach({
  tier = 'coach',
  trialMessagesUsed,
  ...options
}: CoachOptions = {}) {
  const server: StubCoachServer = {
    messages: [],
    replyCards: [],
    errorCode: null,
    isReachable: true,
    requests: [],
    ...options.server,
  };
  const app = await renderApp({
    fetch: createCoachFetch(server),
    keyValueStore: createEntitlementsCache({ tier, trialMessagesUsed }),
    ...options,
  });
  await openTab('Coach');
  return { ...app, server };
}

export async function sendMessage(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}
