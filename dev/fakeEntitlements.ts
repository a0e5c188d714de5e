import type { Tier } from '@workout-meal-log/domain/api';
import type { Entitlements } from '@workout-meal-log/server/src/services/Entitlements';

export interface FakeEntitlements extends Entitlements {
  grantTier: (userId: string, tier: Tier) => void;
}

/** Grants tiers on demand and keeps them in memory. */
export function createFakeEntitlements(): FakeEntitlements {
  const tiersByUserId = new Map<string, Tier>();
  return {
    getTier: async (userId) => tiersByUserId.get(userId) ?? 'free',
    grantTier: (userId, tier) => tiersByUserId.set(userId, tier),
  };
}
