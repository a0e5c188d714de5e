import { PAID_TIERS, type PaidTier } from '../api';

export const FREE_TRIAL_DAYS = 7;

/** The monthly subscriptions in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  connect: 'connect_monthly',
  coach: 'coach_monthly',
};

export function findProductTier(productId: string | undefined): PaidTier | null {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId) ?? null;
}
