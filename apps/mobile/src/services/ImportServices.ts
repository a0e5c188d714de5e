// SCAFFOLD
export type ImportServices = object;
