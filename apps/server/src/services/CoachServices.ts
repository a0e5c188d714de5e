// SCAFFOLD: replace with the services of the feature.
export interface CoachServices {
  coachScaffold?: never;
}
