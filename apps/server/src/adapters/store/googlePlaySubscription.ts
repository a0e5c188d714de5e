import { findProductTier } from '@workout-meal-log/domain/subscriptions';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { StoreSubscription } from '../../services/StoreServices';

// A cancelled subscription has only stopped renewing, and stays paid until its expiry time.
const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED'];
const NEVER_PAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

/** The fields that we read of the `SubscriptionPurchaseV2` resource. */
export const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).default([]),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});

export type PlayPurchase = z.infer<typeof playPurchaseSchema>;
type LineItem = z.infer<typeof lineItemSchema>;

function getStatus(subscriptionState: string, item: LineItem): StoreSubscription['status'] {
  if (subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD') return 'gracePeriod';
  if (!PAID_STATES.includes(subscriptionState)) return 'inactive';
  return item.offerPhase?.freeTrial ? 'freeTrial' : 'active';
}

function getRenewalTier(item: LineItem): StoreSubscription['renewalTier'] {
  if (item.deferredItemReplacement) return findProductTier(item.deferredItemReplacement.productId);
  return item.autoRenewingPlan?.autoRenewEnabled ? findProductTier(item.productId) : null;
}

/** A user who subscribes again in the Play Store is named only by the expired subscription. */
function getPurchaserId(purchase: PlayPurchase): string | null {
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return account?.obfuscatedExternalAccountId ?? null;
}

/** Returns `null` for a purchase that was never paid, or is not a subscription to a tier. */
export function convertPlayPurchase(
  purchaseToken: string,
  purchase: PlayPurchase,
): StoreSubscription | null {
  if (NEVER_PAID_STATES.includes(purchase.subscriptionState)) return null;
  // A downgrade adds an item that has no expiry time until it takes over at the renewal.
  const item = maxBy(purchase.lineItems, ({ expiryTime }) => expiryTime?.getTime() ?? 0);
  const tier = findProductTier(item?.productId);
  if (!item?.expiryTime || !tier) return null;

  return {
    id: purchaseToken,
    tier,
    status: getStatus(purchase.subscriptionState, item),
    expiresAt: item.expiryTime.toISOString(),
    renewalTier: getRenewalTier(item),
    purchaserId: getPurchaserId(purchase),
    replacedId:
      purchase.linkedPurchaseToken ??
      purchase.outOfAppPurchaseContext?.expiredPurchaseToken ??
      null,
  };
}
