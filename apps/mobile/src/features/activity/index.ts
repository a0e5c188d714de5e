// SCAFFOLD: replace with the exports of the feature.
export const activityRoutes = { ActivityLog: (): null => null };
