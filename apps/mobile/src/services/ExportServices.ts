// SCAFFOLD
export type ExportServices = object;
