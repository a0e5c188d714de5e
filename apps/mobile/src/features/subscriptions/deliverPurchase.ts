import {
  type EntitlementsResponse,
  entitlementsResponseSchema,
  type Receipt,
} from '@workout-meal-log/domain/api';

import type { Account } from '../../account/Account';
import { ApiError } from '../../api/createApiClient';
import type { CoreServices } from '../../services/CoreServices';
import type { PurchaseServices, StorePurchase } from '../../services/PurchaseServices';
import { ENTITLEMENTS_QUERY_KEY, writeCachedEntitlements } from './entitlementsCache';

export interface PurchaseContext {
  account: Pick<Account, 'api' | 'queryClient' | 'session'>;
  services: CoreServices & PurchaseServices;
}

/** `unconfirmed`: the server gave no verdict, so the purchase stays unfinished and is sent again. */
export type Delivery =
  | { status: 'verified'; entitlements: EntitlementsResponse }
  | { status: 'rejected' | 'unconfirmed' };

async function storeEntitlements(
  { account, services }: PurchaseContext,
  entitlements: EntitlementsResponse,
): Promise<void> {
  // A refresh that started before the purchase would bring the old tier back.
  await account.queryClient.cancelQueries({ queryKey: ENTITLEMENTS_QUERY_KEY });
  writeCachedEntitlements(services.keyValueStore, account.session.userId, entitlements);
  account.queryClient.setQueryData(ENTITLEMENTS_QUERY_KEY, entitlements);
}

/** Has the server verify `purchase`, and only then finishes it. Repeating it is harmless. */
export async function deliverPurchase(
  context: PurchaseContext,
  purchase: StorePurchase,
): Promise<Delivery> {
  const { subscriptionStore, reportError } = context.services;
  const receipt: Receipt = { store: subscriptionStore.name, purchaseToken: purchase.purchaseToken };
  try {
    const entitlements = await context.account.api.request(
      'POST /api/entitlements/receipts',
      entitlementsResponseSchema,
      receipt,
    );
    await storeEntitlements(context, entitlements);
    // The tier is granted either way, and a purchase that stays unfinished is delivered again.
    await purchase.finish().catch(reportError);
    return { status: 'verified', entitlements };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'purchaseRejected') {
      return { status: 'rejected' };
    }
    if (!(error instanceof ApiError)) reportError(error);
    return { status: 'unconfirmed' };
  }
}
