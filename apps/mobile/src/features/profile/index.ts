// SCAFFOLD: replace with the exports of the feature.
export const profileRoutes = {};
export const ProfileButton = (): null => null;
