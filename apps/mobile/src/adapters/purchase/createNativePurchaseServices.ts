import { PRODUCT_IDS } from '@workout-meal-log/domain/subscriptions';
import { invariant } from 'es-toolkit';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseServices, SubscriptionStore } from '../../services/PurchaseServices';
import { runPurchaseFlow } from './purchaseFlow';
import { fetchProductOffer } from './storeProducts';
import { listUnfinishedPurchases, selectPaidPurchases } from './storePurchases';

/** Runs before every operation, because the store can drop an idle connection. */
async function connectStore(): Promise<void> {
  invariant(await initConnection(), 'initConnection returned false: purchases are unavailable');
}

const subscriptionStore: SubscriptionStore = {
  name: Platform.OS === 'ios' ? 'apple' : 'google',

  async fetchOffers() {
    await connectStore();
    return { connect: await fetchProductOffer('connect'), coach: await fetchProductOffer('coach') };
  },

  async requestPurchase(request) {
    await connectStore();
    return runPurchaseFlow(request);
  },

  async restorePurchases() {
    await connectStore();
    await restorePurchases();
    return selectPaidPurchases(await getAvailablePurchases());
  },

  async listUnfinishedPurchases() {
    await connectStore();
    return listUnfinishedPurchases();
  },

  subscribe(onPurchase) {
    const listener = purchaseUpdatedListener((purchase) => {
      for (const paidPurchase of selectPaidPurchases([purchase])) onPurchase(paidPurchase);
    });
    return () => listener.remove();
  },

  openManagement: (tier) =>
    deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[tier],
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};

export function createNativePurchaseServices(): PurchaseServices {
  return { subscriptionStore };
}
