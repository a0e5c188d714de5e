import {
  type EntitlementsResponse,
  entitlementsResponseSchema,
  type StoreName,
  type Tier,
} from '@workout-meal-log/domain/api';
import { z } from 'zod';

import type { TestUser } from './testUser';

// An app that is already open, as in a screenshot scenario, needs `page.reload()` after a change.

export async function grantTier({ api, session }: TestUser, tier: Tier): Promise<void> {
  await api.request(`PUT /dev/users/${session.userId}/tier`, z.unknown(), tier);
}

export async function setTrialMessagesUsed(
  { api, session }: TestUser,
  usedCount: number,
): Promise<void> {
  await api.request(`PUT /dev/users/${session.userId}/trial-messages-used`, z.unknown(), usedCount);
}

export function fetchEntitlements({ api }: TestUser): Promise<EntitlementsResponse> {
  return api.request('GET /api/entitlements', entitlementsResponseSchema);
}

export function submitReceipt(
  { api }: TestUser,
  store: StoreName,
  purchaseToken: string,
): Promise<EntitlementsResponse> {
  return api.request('POST /api/entitlements/receipts', entitlementsResponseSchema, {
    store,
    purchaseToken,
  });
}
