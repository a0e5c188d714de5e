// SCAFFOLD: replace with the exports of the feature.
export const CoachScreen = (): null => null;
