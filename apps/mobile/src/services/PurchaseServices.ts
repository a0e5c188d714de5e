// SCAFFOLD: replace with the services of the feature.
export interface PurchaseServices {
  purchaseScaffold?: never;
}
