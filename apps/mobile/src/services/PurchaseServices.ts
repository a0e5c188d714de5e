import type { PaidTier, StoreName } from '@workout-meal-log/domain/api';

export interface Offer {
  /** The monthly price as the store formats it, such as `9,99 €`. */
  displayPrice: string;
  /** `true` only while this store account is eligible for it. */
  hasFreeWeek: boolean;
}

export type Offers = Record<PaidTier, Offer>;

export interface PurchaseRequest {
  tier: PaidTier;
  /** The store attaches it to the purchase, which tells the server whose purchase it is. */
  userId: string;
  /** A downgrade starts at the next renewal. Any other purchase starts at once. */
  isDowngrade: boolean;
}

/** A purchase that is paid for. */
export interface StorePurchase {
  purchaseToken: string;
  /** Call it only after the server has verified the purchase. */
  finish: () => Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

export interface SubscriptionStore {
  name: StoreName;
  fetchOffers: () => Promise<Offers>;
  /** Shows the store's payment sheet. Rejects when the payment fails. */
  requestPurchase: (request: PurchaseRequest) => Promise<PurchaseResult>;
  /** Returns the store account's current subscriptions. The store may ask the user to sign in. */
  restorePurchases: () => Promise<StorePurchase[]>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Reports every paid purchase, including renewals and late approvals. Returns the unsubscriber. */
  subscribe: (onPurchase: (purchase: StorePurchase) => void) => () => void;
  /** Opens the store's page for cancelling and for payment details. */
  openManagement: (tier: PaidTier) => Promise<void>;
}

export interface PurchaseServices {
  subscriptionStore: SubscriptionStore;
}
