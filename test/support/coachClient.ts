import { randomUUID } from 'node:crypto';

import {
  adjustmentResponseSchema,
  mealTextResponseSchema,
  messageHistoryResponseSchema,
  type SendMessageRequest,
  sendMessageResponseSchema,
} from '@workout-meal-log/domain/coach';

import { fetchAsUser, type TestUser } from './testUser';

export function sendCoachMessage(
  { api }: TestUser,
  text: string,
  overrides: Partial<SendMessageRequest> = {},
) {
  const request = { id: randomUUID(), text, ...overrides };
  return api.request('POST /api/coach/messages', sendMessageResponseSchema, request);
}

export function readCoachHistory({ api }: TestUser, before?: number) {
  const query = before === undefined ? '' : `?before=${before}`;
  return api.request(`GET /api/coach/messages${query}`, messageHistoryResponseSchema);
}

export function requestMealParse({ api }: TestUser, text: string) {
  return api.request('POST /api/coach/meal-text', mealTextResponseSchema, { text });
}

export function requestAdjustment({ api }: TestUser, workoutId: string) {
  return api.request('POST /api/coach/adjustments', adjustmentResponseSchema, { workoutId });
}

export function uploadPhoto(user: TestUser, photoId: string, image: Buffer) {
  return fetchAsUser(user, `/api/photos/${photoId}`, {
    method: 'PUT',
    body: new Uint8Array(image),
  });
}

export function downloadPhoto(user: TestUser, photoId: string) {
  return fetchAsUser(user, `/api/photos/${photoId}`);
}
