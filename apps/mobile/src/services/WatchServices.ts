// SCAFFOLD
export type WatchServices = object;
