import type { SendMessageRequest, SendMessageResponse } from '@workout-meal-log/domain/coach';
import { deriveId } from '@workout-meal-log/domain/fields';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import type { LogOwner } from '../logTools';
import { runWithAllowance } from '../subscriptions';
import { insertMessages, readMessagesById } from './chatHistory';
import { generateReply } from './generateReply';
import { isMedicalQuestion, MEDICAL_DECLINE_TEXT } from './medicalQuestions';
import type { CoachReply } from './runConversation';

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

/** Rejects when a concurrent request has stored the same message, which releases the allowance. */
async function storeExchange(
  { database, getNow }: ServerServices,
  userId: string,
  request: SendMessageRequest,
  { text, cards }: CoachReply,
): Promise<SendMessageResponse> {
  const { id, photoId = null } = request;
  const createdAt = getNow();
  const [userMessage, reply] = await insertMessages({ database, userId }, [
    { id, role: 'user', text: request.text, photoId, cards: [], createdAt },
    { id: deriveReplyId(id), role: 'coach', text, photoId: null, cards, createdAt },
  ]);
  if (!userMessage || !reply) throw new ApiError('invalidRequest', `id ${id} is already in use`);
  return { userMessage, reply };
}

function answerMessage(
  services: ServerServices,
  userId: string,
  request: SendMessageRequest,
): Promise<SendMessageResponse> {
  if (isMedicalQuestion(request.text)) {
    return storeExchange(services, userId, request, { text: MEDICAL_DECLINE_TEXT, cards: [] });
  }
  return runWithAllowance(services, { userId, allowance: 'coachMessage' }, async () =>
    storeExchange(services, userId, request, await generateReply(services, userId, request)),
  );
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
    return await answerMessage(services, userId, request);
  } catch (error) {
    const concurrentExchange = await readExchange(owner, request.id);
    if (concurrentExchange) return concurrentExchange;
    throw error;
  }
}
