import { PRODUCT_IDS } from '@workout-meal-log/domain/subscriptions';

import type { StoreVerifier } from '../../services/StoreServices';
import { createGooglePlayClient, type GooglePlayClientConfig } from './googlePlayClient';
import {
  createNotificationVerifier,
  type GooglePlayNotificationConfig,
} from './googlePlayNotifications';
import { convertPlayPurchase } from './googlePlaySubscription';

export type GooglePlayConfig = GooglePlayClientConfig & GooglePlayNotificationConfig;

export function createGooglePlayVerifier(config: GooglePlayConfig): StoreVerifier {
  const client = createGooglePlayClient(config);

  return {
    verifyNotification: createNotificationVerifier(config),

    async fetchSubscription(purchaseToken) {
      const purchase = await client.fetchPurchase(purchaseToken);
      const subscription = purchase && convertPlayPurchase(purchaseToken, purchase);
      if (!subscription) return null;

      // Google refunds a purchase that is unacknowledged after three days, and the user may not
      // open the app in that time.
      const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      if (!isUnacknowledged || subscription.status === 'inactive') return subscription;
      const productId = PRODUCT_IDS[subscription.tier];
      return {
        ...subscription,
        acknowledge: () => client.acknowledgePurchase(productId, purchaseToken),
      };
    },
  };
}
