import { deliverPurchase, type PurchaseContext } from './deliverPurchase';

/**
 * Delivers the purchases that complete outside the paywall, and those that an earlier attempt left
 * unfinished. Returns a function that stops it.
 */
export function startPurchaseDelivery(context: PurchaseContext): () => void {
  const { subscriptionStore, appLifecycle, networkStatus, reportError } = context.services;

  async function deliverUnfinishedPurchases(): Promise<void> {
    for (const purchase of await subscriptionStore.listUnfinishedPurchases()) {
      await deliverPurchase(context, purchase);
    }
  }

  function requestDelivery(): void {
    if (!appLifecycle.isInForeground() || !networkStatus.isOnline()) return;
    deliverUnfinishedPurchases().catch(reportError);
  }

  const unsubscribers = [
    subscriptionStore.subscribe((purchase) => void deliverPurchase(context, purchase)),
    appLifecycle.subscribe(requestDelivery),
    networkStatus.subscribe(requestDelivery),
  ];
  requestDelivery();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
