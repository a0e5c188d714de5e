import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
} from '@apple/app-store-server-library';
import { findProductTier } from '@workout-meal-log/domain/subscriptions';

import type { StoreSubscription } from '../../services/StoreServices';

interface AppStoreState {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

function getStatus({ status, transaction }: AppStoreState): StoreSubscription['status'] {
  if (transaction.revocationDate !== undefined) return 'inactive';
  if (status === Status.BILLING_GRACE_PERIOD) return 'gracePeriod';
  if (status !== Status.ACTIVE) return 'inactive';
  return transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'freeTrial' : 'active';
}

/** Returns `null` for a transaction that is not a subscription to a tier. */
export function convertAppStoreState(state: AppStoreState): StoreSubscription | null {
  const { originalTransactionId, productId, expiresDate, appAccountToken } = state.transaction;
  const { autoRenewStatus, autoRenewProductId, gracePeriodExpiresDate } = state.renewalInfo;
  const tier = findProductTier(productId);
  const status = getStatus(state);
  const expiresAtMs = status === 'gracePeriod' ? gracePeriodExpiresDate : expiresDate;
  if (!tier || originalTransactionId === undefined || expiresAtMs === undefined) return null;

  const willRenew = autoRenewStatus === AutoRenewStatus.ON;
  return {
    id: originalTransactionId,
    tier,
    status,
    expiresAt: new Date(expiresAtMs).toISOString(),
    renewalTier: willRenew ? findProductTier(autoRenewProductId) : null,
    purchaserId: appAccountToken ?? null,
    replacedId: null,
  };
}
