import type { PurchaseRequest } from '../../../services/PurchaseServices';
import { deliverPurchase, type Delivery, type PurchaseContext } from '../deliverPurchase';

export type CheckoutResult =
  | Delivery
  | { status: 'pending' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed' };

export async function restoreSubscription(context: PurchaseContext): Promise<CheckoutResult> {
  const { subscriptionStore, reportError } = context.services;
  try {
    const deliveries: Delivery[] = [];
    for (const purchase of await subscriptionStore.restorePurchases()) {
      deliveries.push(await deliverPurchase(context, purchase));
    }
    const lastVerified = deliveries.findLast((delivery) => delivery.status === 'verified');
    if (lastVerified?.entitlements.subscription) return lastVerified;
    return deliveries.find(({ status }) => status !== 'verified') ?? { status: 'nothingToRestore' };
  } catch (error) {
    reportError(error);
    return { status: 'restoreFailed' };
  }
}

export async function purchaseSubscription(
  context: PurchaseContext,
  request: Omit<PurchaseRequest, 'userId'>,
): Promise<CheckoutResult> {
  const { subscriptionStore, reportError } = context.services;
  const { userId } = context.account.session;
  try {
    const result = await subscriptionStore.requestPurchase({ ...request, userId });
    if (result.status === 'alreadyOwned') return await restoreSubscription(context);
    if (result.status !== 'purchased') return { status: result.status };

    const delivery = await deliverPurchase(context, result.purchase);
    // The App Store can answer with an old, unfinished transaction in place of a new purchase.
    const isExpired = delivery.status === 'verified' && !delivery.entitlements.subscription;
    return isExpired ? { status: 'purchaseFailed' } : delivery;
  } catch (error) {
    reportError(error);
    return { status: 'purchaseFailed' };
  }
}
