// SCAFFOLD: replace with the services of the feature.
export interface StoreServices {
  storeScaffold?: never;
}
