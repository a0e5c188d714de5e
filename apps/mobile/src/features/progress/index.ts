// SCAFFOLD: replace with the exports of the feature.
export const progressRoutes = {};
export const ProgressScreen = (): null => null;
