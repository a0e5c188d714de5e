import type { DevSessionRequest } from '@workout-meal-log/dev/server/createDevServer';
import type { SentCode } from '@workout-meal-log/dev/server/fakeMailer';
import {
  entitlementsResponseSchema,
  type Session,
  sessionSchema,
  type Tier,
} from '@workout-meal-log/domain/api';
import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';
import {
  readStoredSession,
  writeStoredSession,
} from '@workout-meal-log/mobile/src/runtime/storedSession';
import { z } from 'zod';

import { previewCoreServices } from '../previewCoreServices';

const DEMO_EMAIL = 'demo@example.com';

const { config, clock, tokenStore } = previewCoreServices;

// The panel uses the browser's fetch, so that it works while the fake device is offline.
const connection = { config, fetch: window.fetch.bind(window) };
export const api = createApiClient(connection);

const sentCodesSchema = z.array(z.object({ email: z.string(), code: z.string() }));

export function readSession(): Promise<Session | null> {
  return readStoredSession(tokenStore);
}

export async function fetchLatestCode(): Promise<SentCode | null> {
  const sentCodes = await api.request('GET /dev/sent-codes', sentCodesSchema);
  return sentCodes.at(-1) ?? null;
}

/** Returns `null` while the app is signed out. */
export async function fetchTier(): Promise<Tier | null> {
  const session = await readSession();
  if (!session) return null;
  const userApi = createApiClient(connection, session.token);
  return (await userApi.request('GET /api/entitlements', entitlementsResponseSchema)).tier;
}

export async function grantTier(tier: Tier): Promise<void> {
  const session = await readSession();
  if (session) await api.request(`PUT /dev/users/${session.userId}/tier`, z.unknown(), tier);
}

export async function signInToDemoAccount(): Promise<void> {
  const request: DevSessionRequest = {
    email: DEMO_EMAIL,
    demo: { now: clock.getNow(), timeZone: clock.getTimeZone() },
  };
  const session = await api.request('POST /dev/sessions', sessionSchema, request);
  await writeStoredSession(tokenStore, session);
}
