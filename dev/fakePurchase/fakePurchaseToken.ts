import { PAID_TIERS, SUBSCRIPTION_STATUSES } from '@workout-meal-log/domain/api';
import { z } from 'zod';

const fakePurchaseSchema = z.object({
  userId: z.uuid(),
  tier: z.enum(PAID_TIERS),
  status: z.enum(SUBSCRIPTION_STATUSES),
  renewalTier: z.enum(PAID_TIERS),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** The token holds the whole purchase, so the fake store and the fake verifier share no state. */
export function encodeFakePurchase({ userId, tier, status, renewalTier }: FakePurchase): string {
  return [userId, tier, status, renewalTier].join('.');
}

export function decodeFakePurchase(purchaseToken: string): FakePurchase | null {
  const [userId, tier, status, renewalTier] = purchaseToken.split('.');
  return fakePurchaseSchema.safeParse({ userId, tier, status, renewalTier }).data ?? null;
}
