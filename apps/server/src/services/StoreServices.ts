import type { StoreName, Subscription } from '@workout-meal-log/domain/api';

/** A subscription as its store reports it now. */
export interface StoreSubscription extends Omit<Subscription, 'store' | 'status'> {
  /** Constant across renewals. */
  id: string;
  status: Subscription['status'] | 'inactive';
  /** The user id that the app attached; `null` for a purchase made outside the app. */
  purchaserId: string | null;
  replacedId: string | null;
  /** Present while the store awaits confirmation that the subscription was granted. */
  acknowledge?: () => Promise<void>;
}

interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/** A rejection with anything but an `ApiError` means that the store could not be asked. */
export interface StoreVerifier {
  /** Resolves to `null` unless the store confirms a subscription to one of this app's products. */
  fetchSubscription: (purchaseToken: string) => Promise<StoreSubscription | null>;
  /**
   * Resolves to the purchase token that the notification concerns, if any. Rejects with
   * `unauthorized` unless the store sent it.
   */
  verifyNotification: (notification: StoreNotification) => Promise<string | null>;
}

export interface StoreServices {
  /** `null` for a store that is not configured. */
  storeVerifiers: Record<StoreName, StoreVerifier | null>;
}
