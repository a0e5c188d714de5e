import type { TestUser } from '../testUser';
import { FUTURE_EXPIRY } from './storeDates';

export function buildLineItem(overrides: object = {}): object {
  return {
    productId: 'coach_monthly',
    expiryTime: FUTURE_EXPIRY,
    autoRenewingPlan: { autoRenewEnabled: true },
    ...overrides,
  };
}

/** Builds a `SubscriptionPurchaseV2` resource. */
export function buildPlayPurchase(purchaser: TestUser, overrides: object = {}): object {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchaser.session.userId },
    lineItems: [buildLineItem()],
    ...overrides,
  };
}
