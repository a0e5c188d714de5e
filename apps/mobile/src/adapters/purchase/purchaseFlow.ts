import { PRODUCT_IDS } from '@workout-meal-log/domain/subscriptions';
import {
  ErrorCode,
  getAvailablePurchases,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PurchaseRequest, PurchaseResult } from '../../services/PurchaseServices';
import { fetchProductOffer } from './storeProducts';
import { selectPaidPurchases } from './storePurchases';

const RESULTS_BY_ERROR_CODE = new Map<string | undefined, PurchaseResult>([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
  [ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
]);

const purchaseErrorSchema = z.object({ code: z.string() });

async function buildGoogleRequest({
  tier,
  userId,
  isDowngrade,
}: PurchaseRequest): Promise<RequestSubscriptionAndroidProps> {
  const sku = PRODUCT_IDS[tier];
  const { offerToken } = await fetchProductOffer(tier);
  const subscriptionOffers = offerToken === undefined ? [] : [{ sku, offerToken }];
  const request = { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers };

  // Google Play bills both tiers unless the request names the purchase that it replaces.
  const oldPurchase = (await getAvailablePurchases()).find(
    ({ productId, purchaseState }) => productId !== sku && purchaseState === 'purchased',
  );
  if (!oldPurchase) return request;
  return {
    ...request,
    purchaseToken: oldPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: oldPurchase.productId,
      replacementMode: isDowngrade ? 'deferred' : 'charge-prorated-price',
    },
  };
}

async function buildStoreRequest(
  request: PurchaseRequest,
): Promise<RequestSubscriptionPropsByPlatforms> {
  if (Platform.OS === 'android') return { google: await buildGoogleRequest(request) };
  return { apple: { sku: PRODUCT_IDS[request.tier], appAccountToken: request.userId } };
}

/** expo-iap emits no event for a transaction that it reported before, so the return value counts too. */
function waitForPurchase(request: RequestSubscriptionPropsByPlatforms): Promise<Purchase> {
  const listeners: { remove: () => void }[] = [];
  const outcome = new Promise<Purchase>((resolve, reject) => {
    listeners.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
    requestPurchase({ type: 'subs', request }).then((result) => {
      const purchase = Array.isArray(result) ? result[0] : result;
      if (purchase) resolve(purchase);
    }, reject);
  });
  return outcome.finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

export async function runPurchaseFlow(request: PurchaseRequest): Promise<PurchaseResult> {
  const storeRequest = await buildStoreRequest(request);
  try {
    const [purchase] = selectPaidPurchases([await waitForPurchase(storeRequest)]);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  } catch (error) {
    const result = RESULTS_BY_ERROR_CODE.get(purchaseErrorSchema.safeParse(error).data?.code);
    if (!result) throw error;
    return result;
  }
}
