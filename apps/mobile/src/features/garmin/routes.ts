// SCAFFOLD

export const garminRoutes = {};
