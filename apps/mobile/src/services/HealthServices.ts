// SCAFFOLD
export type HealthServices = object;
