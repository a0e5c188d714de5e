// SCAFFOLD: replace with the services of the feature.
export interface MapServices {
  mapScaffold?: never;
}
