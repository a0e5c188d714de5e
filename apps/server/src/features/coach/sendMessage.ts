import type { SendMessageRequest, SendMessageResponse } from '@workout-meal-log/domain/coach';
import { deriveId } from '@workout-meal-log/domain/fields';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import type { LogOwner } from '../logTools';
import { type CountUse, requireAllowance } from '../subscriptions';
import { insertMessages, readMessagesById } from './chatHistory';
import { generateReply, type SourcedReply } from './generateReply';
import { isMedicalQuestion, MEDICAL_DECLINE_TEXT } from './medicalQuestions';

interface Answer {
  reply: SourcedReply;
  /** Absent for a reply that is free. */
  countUse?: CountUse;
}

function deriveReplyId(messageId: string): string {
  return deriveId('coachReply', messageId);
}

async function readExchange(
  owner: LogOwner,
  messageId: string,
): Promise<SendMessageResponse | null> {
  const [userMessage, reply] = await readMessagesById(owner, [messageId, deriveReplyId(messageId)]);
  if (!userMessage) return null;
  if (!reply) throw new ApiError('invalidRequest', `id ${messageId} belongs to another message`);
  return { userMessage, reply };
}

/**
 * Stores and counts in one transaction, so that only an answered message is ever counted. Rejects
 * when a concurrent request has stored the same message.
 */
function storeExchange(
  { database, getNow }: ServerServices,
  userId: string,
  { id, text, photoId = null }: SendMessageRequest,
  { reply: coachReply, countUse }: Answer,
): Promise<SendMessageResponse> {
  const createdAt = getNow();
  return database.transaction(async (transaction) => {
    const [userMessage, reply] = await insertMessages({ database: transaction, userId }, [
      { id, role: 'user', text, photoId, cards: [], createdAt },
      { ...coachReply, id: deriveReplyId(id), role: 'coach', photoId: null, createdAt },
    ]);
    if (!userMessage || !reply) throw new ApiError('invalidRequest', `id ${id} is already in use`);
    await countUse?.(transaction);
    return { userMessage, reply };
  });
}

async function answerMessage(
  services: ServerServices,
  userId: string,
  request: SendMessageRequest,
): Promise<Answer> {
  if (isMedicalQuestion(request.text)) {
    return { reply: { text: MEDICAL_DECLINE_TEXT, cards: [], source: 'app' } };
  }
  const countUse = await requireAllowance(services, { userId, allowance: 'coachMessage' });
  return { reply: await generateReply(services, userId, request), countUse };
}

/** Answers a message once: a repeated `request.id` gets the stored reply and is not counted. */
export async function sendMessage(
  services: ServerServices,
  userId: string,
  request: SendMessageRequest,
): Promise<SendMessageResponse> {
  const owner = { database: services.database, userId };
  const storedExchange = await readExchange(owner, request.id);
  if (storedExchange) return storedExchange;

  try {
    const answer = await answerMessage(services, userId, request);
    return await storeExchange(services, userId, request, answer);
  } catch (error) {
    const concurrentExchange = await readExchange(owner, request.id);
    if (concurrentExchange) return concurrentExchange;
    throw error;
  }
}
