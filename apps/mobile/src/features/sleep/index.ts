// SCAFFOLD: replace with the exports of the feature.
export const sleepRoutes = { Sleep: (): null => null };
export const LastNightCard = (): null => null;
