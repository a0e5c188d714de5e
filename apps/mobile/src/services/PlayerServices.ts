// SCAFFOLD: replace with the services of the feature.
export interface PlayerServices {
  playerScaffold?: never;
}
