// SCAFFOLD
export type AccountServices = object;
