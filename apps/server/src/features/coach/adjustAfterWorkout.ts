import { adjustPlans, type ChatMessage, getAdjustmentRange } from '@workout-meal-log/domain/coach';
import { deriveId } from '@workout-meal-log/domain/fields';
import { compact } from 'es-toolkit';

import { ApiError } from '../../http/errors';
import { describeAttribution, readRowById, readRowsInRange, type UserLog } from '../logTools';
import { insertMessages, readMessagesById } from './chatHistory';
import type { SourcedReply } from './generateReply';

async function reviewWorkout(log: UserLog, workoutId: string): Promise<SourcedReply | null> {
  const workout = await readRowById(log, 'workout', workoutId);
  if (!workout) throw new ApiError('notFound', `No workout has the id ${workoutId}`);

  const plan = workout.plannedId && (await readRowById(log, 'plannedWorkout', workout.plannedId));
  if (!plan) return null;

  const { units, getExercise, today } = log;
  const comingPlans = await readRowsInRange(log, 'plannedWorkout', getAdjustmentRange(today));
  const adjustment = adjustPlans({ workout, plan, comingPlans, units, getExercise });
  if (!adjustment) return null;

  const sentences = [
    `I compared ${workout.title} with your plan.`,
    // A card shows the reason itself.
    !adjustment.card && adjustment.reason,
    describeAttribution([workout]),
  ];
  return {
    text: compact(sentences).join(' '),
    cards: compact([adjustment.card]),
    source: workout.source === 'garmin' ? 'garmin' : 'app',
  };
}

/** Stores one chat message per workout, and returns the same one when it is asked again. */
export async function adjustAfterWorkout(
  log: UserLog,
  workoutId: string,
): Promise<ChatMessage | null> {
  const id = deriveId('adjustmentMessage', workoutId);
  const [existingMessage] = await readMessagesById(log, [id]);
  if (existingMessage) return existingMessage;

  const reply = await reviewWorkout(log, workoutId);
  if (!reply) return null;

  await insertMessages(log, [{ ...reply, id, role: 'coach', photoId: null, createdAt: log.now }]);
  // A concurrent request may have inserted it first.
  const [message = null] = await readMessagesById(log, [id]);
  return message;
}
