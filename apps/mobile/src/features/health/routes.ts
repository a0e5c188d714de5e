// SCAFFOLD

export const healthRoutes = {};
