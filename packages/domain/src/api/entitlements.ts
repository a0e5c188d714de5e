import { z } from 'zod';

import { instantSchema } from '../dates';

/** An App Store transaction with its certificate chain has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

/** In ascending order: each tier includes the features of those before it. */
export const PAID_TIERS = ['connect', 'coach'] as const;
export const TIERS = ['free', ...PAID_TIERS] as const;
export const STORE_NAMES = ['apple', 'google'] as const;

/** In `gracePeriod` a payment has failed, and the store retries it until `expiresAt`. */
export const SUBSCRIPTION_STATUSES = ['freeTrial', 'active', 'gracePeriod'] as const;

const subscriptionSchema = z.object({
  store: z.enum(STORE_NAMES),
  tier: z.enum(PAID_TIERS),
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: instantSchema,
  /** The tier after `expiresAt`; `null` when the user has turned renewal off. */
  renewalTier: z.enum(PAID_TIERS).nullable(),
});

export const entitlementsResponseSchema = z.object({
  tier: z.enum(TIERS),
  trialMessagesUsed: z.int().nonnegative(),
  /** The subscription that grants `tier`; `null` on the free tier. */
  subscription: subscriptionSchema.nullable(),
});

export const receiptSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** The signed transaction of the App Store, or the purchase token of Google Play. */
  purchaseToken: z
    .string()
    .max(MAX_PURCHASE_TOKEN_LENGTH)
    .regex(/^[\w-][\w.-]*$/),
});

export type Tier = (typeof TIERS)[number];
export type PaidTier = (typeof PAID_TIERS)[number];
export type StoreName = (typeof STORE_NAMES)[number];
export type Subscription = z.infer<typeof subscriptionSchema>;
export type EntitlementsResponse = z.infer<typeof entitlementsResponseSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
