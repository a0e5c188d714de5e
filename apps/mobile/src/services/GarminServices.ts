// SCAFFOLD
export type GarminServices = object;
