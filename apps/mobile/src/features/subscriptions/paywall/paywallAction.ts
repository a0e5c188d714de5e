import type { PaidTier, StoreName, Subscription } from '@workout-meal-log/domain/api';
import { includesTier } from '@workout-meal-log/domain/subscriptions';

import type { Offer } from '../../../services/PurchaseServices';

type PaywallAction =
  'startTrial' | 'subscribe' | 'upgrade' | 'downgrade' | 'manage' | 'manageElsewhere';

export interface PaywallSelection {
  tier: PaidTier;
  /** `undefined` until the store has answered. */
  offer: Offer | undefined;
  subscription: Subscription | null;
  /** The store of this phone. */
  storeName: StoreName;
}

export function getPaywallAction({
  tier,
  offer,
  subscription,
  storeName,
}: PaywallSelection): PaywallAction {
  if (!subscription) return offer?.hasFreeWeek ? 'startTrial' : 'subscribe';
  // A purchase in a second store would bill the user twice.
  if (subscription.store !== storeName) return 'manageElsewhere';
  if (tier === subscription.tier || tier === subscription.renewalTier) return 'manage';
  return includesTier(tier, subscription.tier) ? 'upgrade' : 'downgrade';
}
