// SCAFFOLD

export const assistantRoutes = {};
