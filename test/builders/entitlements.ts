import type { EntitlementsResponse, Subscription } from '@workout-meal-log/domain/api';

export interface EntitlementOptions extends Partial<Omit<EntitlementsResponse, 'subscription'>> {
  subscription?: Partial<Subscription>;
}

export function buildEntitlements({
  tier = 'free',
  trialMessagesUsed = 0,
  subscription: overrides,
}: EntitlementOptions): EntitlementsResponse {
  if (tier === 'free') return { tier, trialMessagesUsed, subscription: null };
  const subscription: Subscription = {
    store: 'apple',
    tier,
    status: 'active',
    expiresAt: '2026-07-01T10:00:00.000Z',
    renewalTier: tier,
    ...overrides,
  };
  return { tier, trialMessagesUsed, subscription };
}
