import type { ChatMessage, SendMessageRequest } from '@workout-meal-log/domain/coach';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { readRows } from '../../database/rows';
import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { hasAiConsent } from '../garmin';
import { LOG_TOOLS, openUserLog, readLogSummary, type UserLog } from '../logTools';
import { requireTier } from '../subscriptions';
import { type MessageSource, readPromptHistory } from './chatHistory';
import { buildCoachPrompt, HISTORY_MESSAGE_COUNT } from './prompt';
import { type CoachReply, runConversation } from './runConversation';

export interface SourcedReply extends CoachReply {
  source: MessageSource;
}

async function readAttachedPhoto(
  services: ServerServices,
  userId: string,
  photoId: string,
): Promise<Buffer> {
  await requireTier(services, userId, 'coach');
  const jpeg = await services.photoStore.readPhoto({ userId, photoId });
  if (!jpeg) throw new ApiError('notFound', `No photo has the id ${photoId}`);
  return jpeg;
}

/** Returns the workouts of the latest plan card in `history`, unless the user has accepted it. */
async function readProposedPlans(
  { database, userId }: UserLog,
  history: ChatMessage[],
): Promise<PlannedWorkout[]> {
  const planCard = history.flatMap(({ cards }) => cards).findLast((card) => card.kind === 'plan');
  if (!planCard) return [];

  const references = planCard.plannedWorkouts.map(({ id }) => ({
    entity: 'plannedWorkout' as const,
    entityId: id,
  }));
  const savedRows = await readRows(database, userId, references);
  return savedRows.size > 0 ? [] : planCard.plannedWorkouts;
}

export async function generateReply(
  services: ServerServices,
  userId: string,
  { text, photoId }: SendMessageRequest,
): Promise<SourcedReply> {
  const jpeg = photoId ? await readAttachedPhoto(services, userId, photoId) : undefined;
  const log = await openUserLog(services, userId);
  const [readsGarminData, summary, history] = await Promise.all([
    hasAiConsent(services.database, userId),
    readLogSummary(log),
    readPromptHistory(log, HISTORY_MESSAGE_COUNT),
  ]);
  const proposedPlans = await readProposedPlans(log, history);
  const reply = await runConversation(services, {
    prompt: buildCoachPrompt(summary, history, { text, jpeg }),
    tools: LOG_TOOLS,
    context: { ...log, hasPhoto: jpeg !== undefined, proposedPlans },
  });
  return { text: reply.text, cards: reply.cards, source: readsGarminData ? 'garmin' : 'app' };
}
