// SCAFFOLD: replace with the services of the feature.
export interface PhotoServices {
  photoScaffold?: never;
}
