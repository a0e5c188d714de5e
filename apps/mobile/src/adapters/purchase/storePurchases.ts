import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { StorePurchase } from '../../services/PurchaseServices';

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Leaves out the purchases whose payment is still pending. */
export function selectPaidPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) => {
    const { purchaseState, purchaseToken } = purchase;
    if (purchaseState !== 'purchased' || !purchaseToken) return [];
    return [{ purchaseToken, finish: () => finishTransaction({ purchase, isConsumable: false }) }];
  });
}

export async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  if (Platform.OS === 'ios') return selectPaidPurchases(await getPendingTransactionsIOS());
  const purchases = await getAvailablePurchases();
  return selectPaidPurchases(purchases.filter((purchase) => !isAcknowledged(purchase)));
}
