import { zValidator } from '@hono/zod-validator';
import {
  adjustmentRequestSchema,
  type AdjustmentResponse,
  mealTextRequestSchema,
  MESSAGE_PAGE_SIZE,
  messageHistoryQuerySchema,
  type MessageHistoryResponse,
  sendMessageRequestSchema,
} from '@workout-meal-log/domain/coach';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { createRateLimiter } from '../../http/rateLimiter';
import { rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { openUserLog } from '../logTools';
import { requireAllowance, requireTier } from '../subscriptions';
import { adjustAfterWorkout } from './adjustAfterWorkout';
import { readLatestMessages } from './chatHistory';
import { parseMeal } from './parseMeal';
import { sendMessage } from './sendMessage';

// The allowances count only answered requests. This also bounds failed and unmetered ones.
const REQUEST_LIMIT = { name: 'coach requests', maxCount: 300, windowSec: 3600 };

const validateHistoryQuery = zValidator('query', messageHistoryQuerySchema, rejectInvalidRequest);
const validateMessage = zValidator('json', sendMessageRequestSchema, rejectInvalidRequest);
const validateMealText = zValidator('json', mealTextRequestSchema, rejectInvalidRequest);
const validateAdjustment = zValidator('json', adjustmentRequestSchema, rejectInvalidRequest);

export function createCoachRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const requestLimiter = createRateLimiter(services.database, REQUEST_LIMIT);
  const routes = new Hono<SessionEnvironment>();

  routes.get('/messages', compress(), validateHistoryQuery, async (context) => {
    const owner = { database: services.database, userId: context.var.userId };
    const { before } = context.req.valid('query');
    const messages = await readLatestMessages(owner, MESSAGE_PAGE_SIZE + 1, before);
    const response: MessageHistoryResponse = {
      messages: messages.slice(-MESSAGE_PAGE_SIZE),
      hasMore: messages.length > MESSAGE_PAGE_SIZE,
    };
    return context.json(response);
  });

  routes.post('/messages', validateMessage, async (context) => {
    const { userId } = context.var;
    await requestLimiter.consume(userId);
    return context.json(await sendMessage(services, userId, context.req.valid('json')));
  });

  routes.post('/meal-text', validateMealText, async (context) => {
    const { userId } = context.var;
    const { text } = context.req.valid('json');
    await requestLimiter.consume(userId);
    const countUse = await requireAllowance(services, { userId, allowance: 'mealParse' });
    const response = await parseMeal(services, userId, text);
    await countUse(services.database);
    return context.json(response);
  });

  routes.post('/adjustments', validateAdjustment, async (context) => {
    const { userId } = context.var;
    const { workoutId } = context.req.valid('json');
    await requireTier(services, userId, 'coach');
    const log = await openUserLog(services, userId);
    const response: AdjustmentResponse = { message: await adjustAfterWorkout(log, workoutId) };
    return context.json(response);
  });

  return routes;
}
